import * as v from 'valibot';

/**
 * The check that an import or the user started, stored until the user has seen its result. What it has yet to
 * reach is in each credential's `checks`.
 */
export const auditRecordSchema = v.object({
  id: v.string(),
  /** `first` follows an import into an empty vault, and `newPasswords` any later import. */
  kind: v.picklist(['first', 'newPasswords', 'rerun']),
  status: v.picklist(['unfinished', 'cancelled', 'finished']),
  /** The credentials that had no known breach before. Empty for `first`, where every breach is new. */
  newlyBreachedIds: v.array(v.string()),
});

export type AuditRecord = v.InferOutput<typeof auditRecordSchema>;
