const MIN_GENERATED_LENGTH = 12;
/** Matches case changes that a capitalised word or two does not have. */
const MIXED_CASE_PATTERN = /[a-z][A-Z](?:[A-Z]|.*[a-z][A-Z])|[A-Z][A-Z][a-z]/;
/** Matches Safari's generated passwords: three groups of two consonant-vowel-consonant syllables, with a digit. */
const SAFARI_STYLE_PATTERN = /^(?=.*\d)(?:\d?[a-z][aeiouy][a-z]{2}[aeiouy][a-z\d]?(?:-|$)){3}$/i;

export function hasSafariForm(password: string): boolean {
  return SAFARI_STYLE_PATTERN.test(password);
}

/** True when `password` has the length and the frequent case changes of most generated passwords. */
export function hasRandomCase(password: string): boolean {
  return password.length >= MIN_GENERATED_LENGTH && MIXED_CASE_PATTERN.test(password);
}
