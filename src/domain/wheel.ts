import { z } from 'zod';

import { shortCodeSchema } from './sharePayload';
import { createOptionListSchema, optionContentSchema, wheelContentSchema } from './wheelContent';

export const idSchema = z.string().min(1);
/** ISO 8601 in UTC, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();
export const countSchema = z.int().min(0);

const optionSchema = optionContentSchema.extend({
  id: idSchema,
  wheelId: idSchema,
  order: countSchema,
  winCount: countSchema,
  /** Taken out of the pool as a past winner. */
  removed: z.boolean(),
});
export type Option = z.infer<typeof optionSchema>;

const shareLinkSchema = z.object({
  code: shortCodeSchema,
  wheelId: idSchema,
  createdAt: timestampSchema,
  /** Hash of the uploaded payload. The link is reused while the wheel still has this hash. */
  payloadHash: z.string(),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

const lockStateSchema = z.object({
  locked: z.boolean(),
  lockPinHash: z.string().nullable(),
  lockPinSalt: z.string().nullable(),
  /** Wrong PINs since the last correct PIN or the last delay. */
  failedPinCount: countSchema,
  /** No PIN is checked before this time. */
  pinRetryAt: timestampSchema.nullable(),
  /** End of the "Forgot PIN" countdown. */
  lockExpiresAt: timestampSchema.nullable(),
});
export type LockState = z.infer<typeof lockStateSchema>;

/** What the Editor saves. An option whose id is already on the wheel keeps its wins. */
export const wheelEditSchema = wheelContentSchema.extend({
  sound: z.boolean(),
  haptics: z.boolean(),
  options: createOptionListSchema(optionContentSchema.extend({ id: idSchema })),
});
export type WheelEdit = z.infer<typeof wheelEditSchema>;

export const wheelSchema = wheelEditSchema.extend({
  ...lockStateSchema.shape,
  id: idSchema,
  options: createOptionListSchema(optionSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastSpunAt: timestampSchema.nullable(),
  /** Id of the last draw that the win counts include. It makes a repeated commit a no-op. */
  lastDrawId: idSchema.nullable(),
  /** The win that Put back can return, and the history page that holds its draw. */
  lastWin: z.object({ optionId: idSchema, pageNumber: countSchema }).nullable(),
  /** True from the import until the first spin. */
  imported: z.boolean(),
  shareLink: shareLinkSchema.nullable(),
});
export type Wheel = z.infer<typeof wheelSchema>;
