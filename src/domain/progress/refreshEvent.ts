import { lightFormat } from 'date-fns/lightFormat';
import * as v from 'valibot';

export const refreshEventSchema = v.object({
  id: v.string(),
  credentialId: v.string(),
  occurredAt: v.string(),
  /** The calendar date where the user was, so that travel and daylight saving do not rewrite a streak. */
  localDate: v.string(),
  /** The time zone's offset then, which reveals a crossing of the date line. Absent in older events. */
  utcOffsetMinutes: v.optional(v.fallback(v.number(), 0)),
  action: v.picklist(['updated', 'skipped', 'deleted']),
});

export type RefreshEvent = v.InferOutput<typeof refreshEventSchema>;

/** Returns the calendar date of `time` in the device's time zone, as `yyyy-MM-dd`. */
export function formatLocalDate(time: Date | string): string {
  return lightFormat(new Date(time), 'yyyy-MM-dd');
}

/** Returns the device's offset from UTC at `time`, positive to the east. */
export function getUtcOffsetMinutes(time: number | string): number {
  // Unary minus would return -0 for UTC, which JSON stores as 0.
  return 0 - new Date(time).getTimezoneOffset();
}
