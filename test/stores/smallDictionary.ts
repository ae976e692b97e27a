/**
 * Replaces `@zxcvbn-ts/language-common`. Each launch indexes the dictionaries, and with the full ones that
 * takes most of the time of a test that launches the app often.
 */
export const smallDictionary = {
  adjacencyGraphs: { qwerty: {}, qwertz: {}, azerty: {} },
  dictionary: { 'passwords-common': ['password', 'summer'] },
};
