import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PRIVACY_POLICY } from './privacyPolicy';

it('has the same sections as docs/privacy.md', () => {
  const markdown = readFileSync(path.join(__dirname, '../../../../docs/privacy.md'), 'utf8');

  const sections = markdown.trim().split('\n\n## ').slice(1);

  expect(sections).toEqual(PRIVACY_POLICY.map(({ title, text }) => `${title}\n\n${text}`));
});
