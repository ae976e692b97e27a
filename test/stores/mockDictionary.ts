// A test file imports this module for its side effect.
jest.mock('@zxcvbn-ts/language-common', () => jest.requireActual('./smallDictionary').smallDictionary);
