import { APP_CREDENTIAL, BANK } from '../../../test/app/sampleCredentials';
import {
  buildCredential,
  KEPT_STATUS,
  REFRESHED_STATUS,
  SKIPPED_STATUS,
} from '../../../test/fixtures/buildCredential';
import { getPrimaryLogin } from '../../domain/credential/savedLogins';
import { buildQueue } from '../../domain/queue/buildQueue';
import { getAddressLabel, getStatusLabel, getUsernameLabel } from './credentialLabels';

describe('getUsernameLabel', () => {
  it.each([
    ['sam.k', 'sam.k'],
    ['', 'No username'],
  ])('labels %j as %j', (username, expectedLabel) => {
    expect(getUsernameLabel({ username })).toBe(expectedLabel);
  });
});

describe('getAddressLabel', () => {
  it.each([
    ['a website by its host', BANK, 'northbank.example'],
    ['an app by its name', APP_CREDENTIAL, 'Streamly app'],
    ['a saved login with no host by its name', buildCredential({ url: '' }), 'Northbank'],
  ])('labels %s', (_description, credential, expectedLabel) => {
    expect(getAddressLabel(getPrimaryLogin(credential))).toBe(expectedLabel);
  });
});

describe('getStatusLabel', () => {
  it.each([
    [{ kind: 'todo' }, 'To do'],
    [SKIPPED_STATUS, 'Skipped'],
    [REFRESHED_STATUS, 'Done'],
    [KEPT_STATUS, 'Kept'],
  ] as const)('labels %j as %s', (status, expectedLabel) => {
    const [item] = buildQueue([buildCredential({ status })]);

    expect(getStatusLabel(item)).toBe(expectedLabel);
  });
});
