import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { dictionary } from '@zxcvbn-ts/language-common';

// Evaluating the package decompresses 57,000 entries, which is too slow for launch and for the first queue.
// The two lists that those need are therefore copied into data files.

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/domain/wordLists');
const COMMON_PASSWORD_COUNT = 1000;

function writeWordList(fileName: string, words: readonly string[]): void {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, fileName),
    `${JSON.stringify({ words: words.join(' ') }, null, 2)}\n`,
  );
}

writeWordList('passphraseWords.json', dictionary['diceware-common']);
writeWordList('commonPasswords.json', dictionary['passwords-common'].slice(0, COMMON_PASSWORD_COUNT));
