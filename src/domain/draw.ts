import { z } from 'zod';

import { idSchema, timestampSchema } from './wheel';
import { oddsModeSchema } from './wheelContent';

export const drawSchema = z.object({
  id: idSchema,
  wheelId: idSchema,
  wheelName: z.string(),
  optionId: idSchema,
  optionName: z.string(),
  at: timestampSchema,
  mode: oddsModeSchema,
  /** The winner's share at the time of the draw, in (0, 1]. */
  probability: z.number().positive().max(1),
  /** When Put back returned this win to the pool. */
  returnedAt: timestampSchema.nullable(),
});
export type Draw = z.infer<typeof drawSchema>;
