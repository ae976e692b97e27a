function listTrigrams(word: string): string[] {
  const trigrams: string[] = [];
  for (let index = 0; index + 3 <= word.length; index += 1) trigrams.push(word.slice(index, index + 3));
  return trigrams;
}

/** Returns every sequence of three characters in `words`. */
export function collectTrigrams(words: readonly string[]): ReadonlySet<string> {
  const trigrams = new Set<string>();
  for (const word of words) {
    for (const trigram of listTrigrams(word)) trigrams.add(trigram);
  }
  return trigrams;
}

/** Returns how many sequences of three characters in `word` are not in `knownTrigrams`. */
export function countUnknownTrigrams(word: string, knownTrigrams: ReadonlySet<string>): number {
  return listTrigrams(word).filter((trigram) => !knownTrigrams.has(trigram)).length;
}
