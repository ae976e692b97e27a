import type { Credential } from '../../src/domain/credential/credential';
import {
  buildCredential,
  buildHistoryEntry,
  REFRESHED_STATUS,
  type CredentialOverrides,
} from '../fixtures/buildCredential';

/** Returns a healthy credential at `<name>.example`, changed by `overrides`. */
export function buildNamedCredential(name: string, overrides: CredentialOverrides = {}): Credential {
  return buildCredential({ name, url: `https://${name.toLowerCase()}.example/login`, ...overrides });
}

/** Breached and weak, so it sorts before every other sample. */
export const BANK = buildNamedCredential('Northbank', { password: 'password1', breachCount: 52 });

/** Weak, but not breached. */
export const SHOP = buildNamedCredential('Shopwell', { username: 'kim.shops', password: 'zq4kd' });

export const HEALTHY_CREDENTIAL = buildNamedCredential('Tidepool');

/** Refreshed in the app, so its password exists nowhere else. */
export const REFRESHED_CREDENTIAL = buildNamedCredential('Railway', {
  password: 'Qd4nVu8sX!e2Lm7pWz9c',
  passwordOrigin: 'local',
  status: REFRESHED_STATUS,
  browserPassword: 'Winter2023',
  history: [{ ...buildHistoryEntry('Winter2023'), recordedAt: new Date(2027, 0, 8, 12).toISOString() }],
});

/** Has a new password that was copied but not marked as updated. */
export const INTERRUPTED_CREDENTIAL = buildNamedCredential('Gymnasium', {
  password: 'xv7pw',
  pendingPassword: {
    kind: 'generated',
    value: 'bZ3@hY6fJ#c8Ns5w',
    optionsKey: 'earlier-options',
    isCopied: true,
  },
});

export const APP_CREDENTIAL = buildNamedCredential('Streamly', {
  url: 'android://c2lnbmF0dXJl@com.streamly.app/',
});
