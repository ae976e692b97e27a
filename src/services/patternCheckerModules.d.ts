import type * as zxcvbnCore from '@zxcvbn-ts/core';
import type * as zxcvbnLanguage from '@zxcvbn-ts/language-common';

/** Evaluates the package on the first call. */
export function requireZxcvbnCore(): typeof zxcvbnCore;

/** Evaluates the package on the first call. */
export function requireZxcvbnLanguage(): typeof zxcvbnLanguage;
