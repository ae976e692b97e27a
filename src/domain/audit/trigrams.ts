const TRIGRAM_LENGTH = 3;

function forEachTrigram(word: string, visitTrigram: (trigram: string) => void): void {
  for (let index = 0; index + TRIGRAM_LENGTH <= word.length; index += 1) {
    visitTrigram(word.slice(index, index + TRIGRAM_LENGTH));
  }
}

/** Returns every sequence of three characters in `words`. */
export function collectTrigrams(words: readonly string[]): ReadonlySet<string> {
  const trigrams = new Set<string>();
  for (const word of words) forEachTrigram(word, (trigram) => trigrams.add(trigram));
  return trigrams;
}

/** Returns how many sequences of three characters in `word` are not in `knownTrigrams`. */
export function countUnknownTrigrams(word: string, knownTrigrams: ReadonlySet<string>): number {
  let unknownCount = 0;
  forEachTrigram(word, (trigram) => {
    if (!knownTrigrams.has(trigram)) unknownCount += 1;
  });
  return unknownCount;
}
