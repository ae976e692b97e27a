import { buildCredential, buildSavedLogin } from '../../../../test/fixtures/buildCredential';
import { buildQueue } from '../../../domain/queue/buildQueue';
import { getRowAccessibilityLabel } from './rowLabels';

it('counts an address that two browsers have saved once', () => {
  const savedLogins = [
    buildSavedLogin({ source: 'chrome' }),
    buildSavedLogin({ source: 'safari' }),
    buildSavedLogin({ url: 'https://app.northbank.example/' }),
  ];
  const [item] = buildQueue([buildCredential({ savedLogins })]);

  expect(getRowAccessibilityLabel(item)).toMatch(/, 2 addresses$/);
});
