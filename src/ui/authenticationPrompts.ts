import type { AuthenticationPrompts } from '../stores/lockStore';

export const AUTHENTICATION_PROMPTS: AuthenticationPrompts = {
  unlockApp: 'Unlock your passwords',
  enableLock: 'Turn on app lock',
  disableLock: 'Turn off app lock',
  savePasswordFile: 'Save your updated passwords',
};
