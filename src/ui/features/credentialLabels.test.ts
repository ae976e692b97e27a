import { APP_CREDENTIAL, BANK } from '../../../test/app/sampleCredentials';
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
    ['a login with no host by its name', { ...BANK, url: '', host: '' }, 'Northbank'],
  ])('labels %s', (_description, credential, expectedLabel) => {
    expect(getAddressLabel(credential)).toBe(expectedLabel);
  });
});

describe('getStatusLabel', () => {
  it.each([
    ['todo', false, 'To do'],
    ['skipped', false, 'Skipped'],
    ['done', false, 'Done'],
    ['done', true, 'Kept'],
  ] as const)('labels %s with isKept=%s as %s', (status, isKept, expectedLabel) => {
    expect(getStatusLabel({ ...BANK, status, isKept })).toBe(expectedLabel);
  });
});
