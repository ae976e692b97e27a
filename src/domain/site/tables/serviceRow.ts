/**
 * `patterns` is a space-separated list in the syntax of `matchAddress`. The first pattern is the service's
 * identifier. `iconSlug` is a slug of the simple-icons package.
 */
export type ServiceRow = readonly [name: string, patterns: string, iconSlug?: string];
