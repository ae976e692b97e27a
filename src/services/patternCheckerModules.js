// An inline `require` defers evaluation in Metro, Jest and Node alike. `import()` does not run in Jest without
// an experimental flag, and in development Metro serves it as a second bundle, which fails offline.

export function requireZxcvbnCore() {
  return require('@zxcvbn-ts/core');
}

export function requireZxcvbnLanguage() {
  return require('@zxcvbn-ts/language-common');
}
