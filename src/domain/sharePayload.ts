import { z } from 'zod';

import { wheelContentSchema, type WheelContent } from './wheelContent';

export const sharePayloadSchema = z.object({ v: z.literal(1), ...wheelContentSchema.shape });
export type SharePayload = z.infer<typeof sharePayloadSchema>;

/** Eight characters of the RFC 4648 base32 alphabet. */
export const shortCodeSchema = z.string().regex(/^[A-Z2-7]{8}$/);

/** The schema strips every field that it does not declare: ids, win counts and the lock. */
export function createSharePayload(wheel: WheelContent): SharePayload {
  return sharePayloadSchema.parse({ ...wheel, v: 1 });
}
