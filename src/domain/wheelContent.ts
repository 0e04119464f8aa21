import { z } from 'zod';

import { LIMITS, type Range } from './limits';
import { countCodePoints, isBlank } from './text';

// The Editor and the Import screen show these messages to the user.

function createNameSchema({ max }: Range): z.ZodString {
  return z
    .string('Enter a name')
    .trim()
    .refine((name) => !isBlank(name), 'Enter a name')
    .refine((name) => countCodePoints(name) <= max, `Up to ${max} characters`);
}

function createNumberSchema({ min, max }: Range, noun: string): z.ZodNumber {
  const message = `Use ${noun} from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

function createIntegerSchema(range: Range): z.ZodNumber {
  return createNumberSchema(range, 'a whole number').int('Use a whole number');
}

export const WHEEL_STYLES = ['classic', 'deluxe3d', 'retro', 'pegboard'] as const;
export type WheelStyle = (typeof WHEEL_STYLES)[number];

export const oddsModeSchema = z.enum(['fair', 'weighted'], 'Use fair or weighted odds');
export type OddsMode = z.infer<typeof oddsModeSchema>;

export const themeIndexSchema = createIntegerSchema(LIMITS.theme);

/** The fields of an option that a user edits and shares. */
export const optionContentSchema = z.object({
  name: createNameSchema(LIMITS.optionNameLength),
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'Use a color like #F0CB72'),
  icon: z
    .string()
    .regex(/^[a-z0-9-]{1,64}$/, 'Not an icon name')
    .nullable(),
  weight: createNumberSchema(LIMITS.weight, 'a weight').refine(
    (weight) => Math.round(weight * 10) / 10 === weight,
    'Use at most 1 decimal place',
  ),
  enabled: z.boolean(),
  maxWins: createIntegerSchema(LIMITS.maxWins).nullable(),
});
export type OptionContent = z.infer<typeof optionContentSchema>;

export const TOO_MANY_OPTIONS_MESSAGE = `Up to ${LIMITS.optionCount.max} options`;

export function createOptionListSchema<Schema extends z.ZodType<OptionContent>>(
  optionSchema: Schema,
): z.ZodArray<Schema> {
  return z
    .array(optionSchema)
    .min(LIMITS.optionCount.min, `Add at least ${LIMITS.optionCount.min} options`)
    .max(LIMITS.optionCount.max, TOO_MANY_OPTIONS_MESSAGE)
    .refine((options) => options.some((option) => option.enabled), 'Turn on at least one option');
}

/** The fields of a wheel that a user edits and shares. */
export const wheelContentSchema = z.object({
  name: createNameSchema(LIMITS.wheelNameLength),
  theme: themeIndexSchema,
  style: z.enum(WHEEL_STYLES, 'Not a wheel style'),
  speed: createIntegerSchema(LIMITS.speed),
  durationSec: createNumberSchema(LIMITS.durationSec, 'a duration'),
  oddsMode: oddsModeSchema,
  hiddenOdds: z.boolean(),
  removeWinners: z.boolean(),
  options: createOptionListSchema(optionContentSchema),
});
export type WheelContent = z.infer<typeof wheelContentSchema>;
