import { createFakeDevice, type FakeAdapters } from './createFakeDevice';
import type { FakePlatform } from './fakePlatform';
import { createNodeCryptoProvider } from './nodeCryptoProvider';

export type { FakeAdapters };

export function createFakeAdapters({ platform }: { platform: FakePlatform }): FakeAdapters {
  return createFakeDevice(platform, createNodeCryptoProvider());
}
