import type { z } from 'zod';

import { maxWinsTextSchema, weightTextSchema } from './numberInput';
import { convertColor, fillColors, type Palette } from './palette';
import { wheelEditSchema, type Option, type Wheel, type WheelEdit } from './wheel';
import { optionContentSchema, wheelContentSchema } from './wheelContent';

const DEFAULT_WEIGHT = 1;

/** An option in the Editor. `weight` and `maxWins` are the text as typed, valid or not. */
export interface DraftOption extends Omit<Option, 'wheelId' | 'order' | 'weight' | 'maxWins'> {
  weight: string;
  maxWins: string;
  /** The row that Return appends. It is not part of the wheel until it is edited. */
  isPlaceholder: boolean;
}

export interface WheelDraft extends Omit<WheelEdit, 'options'> {
  options: readonly DraftOption[];
}

export type ResolvedOption = Omit<Option, 'wheelId' | 'order'>;

const OPTION_FIELD_SCHEMAS = {
  name: optionContentSchema.shape.name,
  weight: weightTextSchema,
  maxWins: maxWinsTextSchema,
};
export const OPTION_FIELDS = ['name', 'weight', 'maxWins'] as const;
export type OptionField = (typeof OPTION_FIELDS)[number];

/** `field` is `options` for an error of the list as a whole. */
export type FieldPath =
  { field: 'wheelName' | 'options'; optionId?: never } | { field: OptionField; optionId: string };

export type DraftValidation = { edit: WheelEdit } | { invalidField: FieldPath };

export function createDraftOption(id: string, color: string): DraftOption {
  return {
    id,
    name: '',
    color,
    icon: null,
    weight: String(DEFAULT_WEIGHT),
    maxWins: '',
    enabled: true,
    winCount: 0,
    removed: false,
    isPlaceholder: false,
  };
}

export function createDraft(wheel: Wheel): WheelDraft {
  return {
    ...wheelEditSchema.parse(wheel),
    options: wheel.options.map(({ wheelId, order, weight, maxWins, ...option }) => ({
      ...option,
      weight: String(weight),
      maxWins: String(maxWins ?? ''),
      isPlaceholder: false,
    })),
  };
}

export function createBlankDraft(
  theme: number,
  palette: Palette,
  createId: () => string,
): WheelDraft {
  return {
    name: 'My wheel',
    theme,
    style: 'classic',
    speed: 3,
    durationSec: 5,
    oddsMode: 'fair',
    hiddenOdds: false,
    removeWinners: false,
    sound: true,
    haptics: true,
    options: fillColors([null, null], palette).map((color) => createDraftOption(createId(), color)),
  };
}

export function omitPlaceholders(options: readonly DraftOption[]): DraftOption[] {
  return options.filter(({ isPlaceholder }) => !isPlaceholder);
}

export function areDraftsEqual(first: WheelDraft, second: WheelDraft): boolean {
  const serialize = (draft: WheelDraft): string =>
    JSON.stringify({ ...draft, options: omitPlaceholders(draft.options) });
  return first === second || serialize(first) === serialize(second);
}

/** Recolors the options that are on `oldPalette`. */
export function convertDraftTheme(
  draft: WheelDraft,
  theme: number,
  oldPalette: Palette,
  newPalette: Palette,
): WheelDraft {
  const options = draft.options.map((option) => ({
    ...option,
    color: convertColor(option.color, oldPalette, newPalette),
  }));
  return { ...draft, theme, options };
}

/** Parses the numbers for the preview. An invalid number counts as its field's default. */
export function resolveOptions(options: readonly DraftOption[]): ResolvedOption[] {
  return omitPlaceholders(options).map(({ isPlaceholder, ...option }) => ({
    ...option,
    weight: weightTextSchema.safeParse(option.weight).data ?? DEFAULT_WEIGHT,
    maxWins: maxWinsTextSchema.safeParse(option.maxWins).data ?? null,
  }));
}

function getFirstError(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

export function getWheelNameError(name: string): string | undefined {
  return getFirstError(wheelContentSchema.shape.name, name);
}

export function getOptionFieldError(field: OptionField, text: string): string | undefined {
  return getFirstError(OPTION_FIELD_SCHEMAS[field], text);
}

/** Returns the error of the list as a whole: its length, or having no enabled option. */
export function getOptionListError(options: readonly ResolvedOption[]): string | undefined {
  const { error } = wheelEditSchema.shape.options.safeParse(options);
  return error?.issues.find(({ path }) => path.length === 0)?.message;
}

/** Returns what to save, or the first invalid field in the order of the form. */
export function validateDraft(draft: WheelDraft): DraftValidation {
  if (getWheelNameError(draft.name)) return { invalidField: { field: 'wheelName' } };
  const options = resolveOptions(draft.options);
  if (getOptionListError(options)) return { invalidField: { field: 'options' } };
  for (const option of omitPlaceholders(draft.options)) {
    const field = OPTION_FIELDS.find((name) => getOptionFieldError(name, option[name]));
    if (field) return { invalidField: { field, optionId: option.id } };
  }
  return { edit: wheelEditSchema.parse({ ...draft, options }) };
}
