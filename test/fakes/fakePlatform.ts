/** The operating system whose storage and clipboard behaviour a fake reproduces. */
export type FakePlatform = 'ios' | 'android';
