import { normalizeSpelling } from './normalizeText';
import { countUnknownTrigrams } from './trigrams';

/** Names have rare spellings, so a word may have one unknown trigram per this many letters. */
const LETTERS_PER_UNKNOWN_TRIGRAM = 5;
/** Stricter, because a compound has no trigram across the boundaries of its parts. */
const PART_LETTERS_PER_UNKNOWN_TRIGRAM = 7;
/** A shorter word often occurs by chance in random letters. */
const MIN_KNOWN_WORD_LENGTH = 4;
/** Longer text is more likely a sentence, in a script without spaces. */
const MAX_NON_LATIN_LENGTH = 12;

/** Matches lowercase, capitalised and uppercase letters, or two lowercase words around a separator. */
const PLAIN_WORD_PATTERN = /^(?:[A-Z]?[a-z]+(?:[-._@#][a-z]+)?|[A-Z]+)$/;
/** Matches a lowercase or capitalised word with substitutions such as `@` for `a`. */
const SUBSTITUTED_WORD_PATTERN = /^[A-Za-z][a-z01345@$]+$/;
/** Matches capitalised words with optional separators: `JohnSmith`, `myDog`, `ILoveYou`, `LiverpoolFC`. */
const COMPOUND_PATTERN = /^(?:I|[a-z]{2,})?(?:[-._ ]?[A-Z][a-z]+)+(?:[A-Z]{2})?$/;
/** Matches the words of a compound, but not its `I` or its abbreviation. */
const COMPOUND_PART_PATTERN = /[A-Z]?[a-z]+/g;
/** Matches the letters beyond ASCII, but not punctuation, symbols or emoji. */
const NON_LATIN_LETTER_PATTERN = /[\u00C0-\u1FFF\u3040-\uD7FF]/g;

/** These have no trigram. */
const TWO_LETTER_WORDS: ReadonlySet<string> = new Set(
  'am an at be by do go hi in is it me mr my no of on to up we'.split(' '),
);

/** A word is recognized by being spelled with `knownTrigrams`, which covers far more than a bundled dictionary. */
export function isPlainWord(text: string, knownTrigrams: ReadonlySet<string>): boolean {
  if (!PLAIN_WORD_PATTERN.test(text)) return false;
  const letters = text.toLowerCase().replace(/[^a-z]/, '');
  return countUnknownTrigrams(letters, knownTrigrams) <= letters.length / LETTERS_PER_UNKNOWN_TRIGRAM;
}

/** Random passwords have this form more often than that of a plain word, so no unknown trigram is allowed. */
export function isSubstitutedWord(text: string, knownTrigrams: ReadonlySet<string>): boolean {
  return (
    SUBSTITUTED_WORD_PATTERN.test(text) && countUnknownTrigrams(normalizeSpelling(text), knownTrigrams) === 0
  );
}

function isCompoundPart(part: string, knownTrigrams: ReadonlySet<string>): boolean {
  if (part.length === 2) return TWO_LETTER_WORDS.has(part);
  return countUnknownTrigrams(part, knownTrigrams) <= part.length / PART_LETTERS_PER_UNKNOWN_TRIGRAM;
}

function splitCompound(text: string): string[] {
  return (text.match(COMPOUND_PART_PATTERN) ?? []).map((part) => part.toLowerCase());
}

/** True when `text` is in camel case and each of its parts is spelled like a word. */
export function isCompound(text: string, knownTrigrams: ReadonlySet<string>): boolean {
  return (
    COMPOUND_PATTERN.test(text) && splitCompound(text).every((part) => isCompoundPart(part, knownTrigrams))
  );
}

/** True when `compound`, or one of its parts, is in `knownWords`. */
export function containsKnownWord(compound: string, knownWords: ReadonlySet<string>): boolean {
  return [compound.toLowerCase(), ...splitCompound(compound)].some(
    (word) => word.length >= MIN_KNOWN_WORD_LENGTH && knownWords.has(word),
  );
}

/** No trigrams are bundled for letters beyond ASCII, so only the length and the case of `text` are tested. */
export function isNonLatinWord(text: string): boolean {
  if (text.length > MAX_NON_LATIN_LENGTH) return false;
  const asciiText = text.replace(NON_LATIN_LETTER_PATTERN, (letter) =>
    letter === letter.toLowerCase() ? 'a' : 'A',
  );
  return asciiText !== text && (PLAIN_WORD_PATTERN.test(asciiText) || COMPOUND_PATTERN.test(asciiText));
}
