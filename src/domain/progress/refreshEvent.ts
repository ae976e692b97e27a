import { lightFormat } from 'date-fns/lightFormat';
import * as v from 'valibot';

export const refreshEventSchema = v.object({
  id: v.string(),
  credentialId: v.string(),
  occurredAt: v.string(),
  /** The calendar date where the user was, so that travel and daylight saving do not rewrite a streak. */
  localDate: v.string(),
  action: v.picklist(['updated', 'skipped', 'deleted']),
});

export type RefreshEvent = v.InferOutput<typeof refreshEventSchema>;

/** Returns the calendar date of `time` in the device's time zone, as `yyyy-MM-dd`. */
export function formatLocalDate(time: Date | string): string {
  return lightFormat(new Date(time), 'yyyy-MM-dd');
}
