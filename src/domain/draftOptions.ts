import { fillColors, type Palette } from './palette';
import { sampleInteger, type RandomSource } from './random';
import { isBlank } from './text';
import { createDraftOption, omitPlaceholders, type DraftOption } from './wheelDraft';

/** The fields that a new or pasted option brings. The others keep their value or default. */
export type OptionFields = Pick<DraftOption, 'name'> &
  Partial<Pick<DraftOption, 'weight' | 'maxWins' | 'isPlaceholder'>>;

export interface OptionContext {
  palette: Palette;
  createId(): string;
}

/**
 * Names that differ only in case, spacing, Unicode composition or the form of an apostrophe have
 * the same key. The iOS keyboard types ’ where a spreadsheet has '.
 */
function getNameKey(name: string): string {
  return name.normalize('NFC').replace(/[‘’ʼ]/g, "'").replace(/\s+/g, ' ').trim().toLowerCase();
}

export function findDuplicateIds(
  options: readonly Pick<DraftOption, 'id' | 'name'>[],
): Set<string> {
  const keys = options.map(({ name }) => getNameKey(name));
  const duplicates = options.filter(({ name }) => {
    const key = getNameKey(name);
    return key !== '' && keys.indexOf(key) !== keys.lastIndexOf(key);
  });
  return new Set(duplicates.map(({ id }) => id));
}

/** Gives each entry that has no id one, with the default fields and the palette's next color. */
function completeOptions(
  entries: readonly (OptionFields & Partial<DraftOption>)[],
  { palette, createId }: OptionContext,
): DraftOption[] {
  const colors = fillColors(
    entries.map(({ color }) => color ?? null),
    palette,
  );
  return colors.map((color, index) => ({
    ...createDraftOption(entries[index]?.id ?? createId(), color),
    ...entries[index],
  }));
}

export function appendOptions(
  options: readonly DraftOption[],
  entries: readonly OptionFields[],
  context: OptionContext,
): DraftOption[] {
  return completeOptions([...omitPlaceholders(options), ...entries], context);
}

/** A paste fills in for rows that have no name yet. */
export function omitUnnamedOptions(options: readonly DraftOption[]): DraftOption[] {
  return options.filter(({ name, winCount }) => !isBlank(name) || winCount > 0);
}

/** Returns the option of the same name for each entry. No option matches two entries. */
function matchOptions(
  options: readonly DraftOption[],
  entries: readonly OptionFields[],
): (DraftOption | undefined)[] {
  const candidates = options.map((option) => ({ option, key: getNameKey(option.name) }));
  return entries.map(({ name }) => {
    const entryKey = getNameKey(name);
    const index = candidates.findIndex(({ key }) => key === entryKey);
    return index === -1 ? undefined : candidates.splice(index, 1)[0]?.option;
  });
}

export function countKeptOptions(
  options: readonly DraftOption[],
  entries: readonly OptionFields[],
): number {
  return matchOptions(options, entries).filter(Boolean).length;
}

/** An entry whose name is among `options` keeps that option's id, wins and settings. */
export function replaceOptions(
  options: readonly DraftOption[],
  entries: readonly OptionFields[],
  context: OptionContext,
): DraftOption[] {
  const matches = matchOptions(options, entries);
  return completeOptions(
    entries.map((entry, index) => ({ ...matches[index], ...entry })),
    context,
  );
}

/** Recolors an option whose palette color equals its predecessor's. Custom colors are kept. */
function separateColors(options: readonly DraftOption[], palette: Palette): DraftOption[] {
  const colors = fillColors(
    options.map(({ color }, index) => {
      const isRepeated = color === options.at(index - 1)?.color;
      return isRepeated && palette.includes(color) ? null : color;
    }),
    palette,
  );
  return options.map((option, index) => ({ ...option, color: colors[index] ?? option.color }));
}

export function shuffleOptions(
  options: readonly DraftOption[],
  palette: Palette,
  random: RandomSource,
): DraftOption[] {
  const shuffled: DraftOption[] = [];
  for (const option of omitPlaceholders(options)) {
    shuffled.splice(sampleInteger(random, shuffled.length + 1), 0, option);
  }
  return separateColors(shuffled, palette);
}

/** Sorts by name in the device's language, with "2" before "10". */
export function sortOptions(options: readonly DraftOption[], palette: Palette): DraftOption[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  const sorted = omitPlaceholders(options).sort((first, second) =>
    collator.compare(first.name.trim(), second.name.trim()),
  );
  return separateColors(sorted, palette);
}
