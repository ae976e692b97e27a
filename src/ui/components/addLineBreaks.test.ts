import { addLineBreaks } from './addLineBreaks';

it.each([
  ['a long host', 'mail.fastpost.example', 'mail\u200b.fastpost\u200b.example'],
  ['a long email address', 'sam@fastpost.example', 'sam\u200b@fastpost\u200b.example'],
  ['a host before a full stop', 'Open fastpost.example.', 'Open fastpost\u200b.example.'],
])('inserts a zero-width space before each inner separator of %s', (_, text, expected) => {
  expect(addLineBreaks(text, 12)).toBe(expected);
});

it('does not change a word within maxWordLength', () => {
  expect(addLineBreaks('Saved for sam.k at bank.example', 12)).toBe('Saved for sam.k at bank.example');
});
