import type { SiteCategory } from './siteCategory';

export interface WordRule {
  category: SiteCategory;
  /** Lines of space-separated words. `bank` matches that word, `bank*` its start and `*bank` its end. */
  words: readonly string[];
  /** The space-separated public suffixes under which the words have this meaning. The default is all. */
  suffixes?: string;
}

type WordMatcher = (word: string, suffix: string) => SiteCategory | undefined;

interface IndexedWord {
  pattern: string;
  category: SiteCategory;
  suffixes: readonly string[] | undefined;
}

/** The fewest letters that `bank*` and `*bank` patterns may have. */
const START_KEY_LENGTH = 3;
const END_KEY_LENGTH = 2;

/** Returns a function that finds the category of a word with two lookups, however many `rules` there are. */
export function createWordMatcher(rules: readonly WordRule[]): WordMatcher {
  const wordsByStart = new Map<string, IndexedWord[]>();
  const wordsByEnd = new Map<string, IndexedWord[]>();
  for (const { category, words, suffixes } of rules) {
    const suffixList = suffixes?.split(' ');
    for (const pattern of words.join(' ').split(' ')) {
      const indexedWord = { pattern, category, suffixes: suffixList };
      if (pattern.startsWith('*')) appendToGroup(wordsByEnd, pattern.slice(-END_KEY_LENGTH), indexedWord);
      else appendToGroup(wordsByStart, pattern.slice(0, START_KEY_LENGTH), indexedWord);
    }
  }
  return (word, suffix) =>
    findCategory(wordsByStart.get(word.slice(0, START_KEY_LENGTH)), word, suffix) ??
    findCategory(wordsByEnd.get(word.slice(-END_KEY_LENGTH)), word, suffix);
}

export function appendToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

function findCategory(
  candidates: readonly IndexedWord[] | undefined,
  word: string,
  suffix: string,
): SiteCategory | undefined {
  return candidates?.find(
    ({ pattern, suffixes }) => matchesPattern(word, pattern) && (suffixes?.includes(suffix) ?? true),
  )?.category;
}

function matchesPattern(word: string, pattern: string): boolean {
  if (pattern.startsWith('*')) return word.endsWith(pattern.slice(1));
  return pattern.endsWith('*') ? word.startsWith(pattern.slice(0, -1)) : word === pattern;
}
