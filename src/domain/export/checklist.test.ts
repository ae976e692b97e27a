import {
  buildCredential,
  buildRefreshedCredential,
  buildSavedLogin,
} from '../../../test/fixtures/buildCredential';
import { describeBrowserFile } from './browserFile';
import { buildPasswordFile } from './buildPasswordFile';
import { getDefaultTarget, listOutOfDateSources } from './checklist';

describe('getDefaultTarget', () => {
  it.each([
    ['safari', 'apple'],
    ['chrome', 'chrome'],
    ['firefox', 'firefox'],
    ['bitwarden', 'other'],
  ] as const)('maps the source %s to %s', (source, expected) => {
    expect(getDefaultTarget([buildCredential({ source })], null)).toBe(expected);
  });

  it('prefers the source that is out of date to a larger one', () => {
    const credentials = [
      buildCredential(),
      buildCredential(),
      buildRefreshedCredential('old', { source: 'firefox' }),
    ];

    expect(getDefaultTarget(credentials, null)).toBe('firefox');
  });

  it('prefers the target of a file whose rows are not confirmed', () => {
    const credentials = [buildRefreshedCredential('old')];
    const file = buildPasswordFile(credentials, 'firefox', 0);

    expect(getDefaultTarget(credentials, describeBrowserFile('firefox', file, credentials))).toBe('firefox');
  });
});

describe('listOutOfDateSources', () => {
  it('excludes a source with the current password, and one whose password is unknown', () => {
    const savedLogins = [
      buildSavedLogin({ source: 'chrome', browserPassword: 'new' }),
      buildSavedLogin({ source: 'safari', browserPassword: 'old' }),
      buildSavedLogin({ source: 'firefox', browserPassword: null }),
    ];

    expect(listOutOfDateSources(buildCredential({ password: 'new', savedLogins }))).toEqual(['safari']);
  });
});
