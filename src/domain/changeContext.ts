/** The time and the identifier source of one change, passed in so that domain functions stay pure. */
export interface ChangeContext {
  /** ISO 8601. */
  now: string;
  createId: () => string;
}
