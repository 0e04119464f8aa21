import type { Draw } from './draw';
import { LIMITS } from './limits';
import { UNLOCKED_STATE } from './lock';
import { appendSuffix } from './text';
import type { Option, Wheel, WheelEdit } from './wheel';
import { wheelContentSchema, type WheelContent } from './wheelContent';

/** Builds an unlocked wheel with new ids and no wins. Throws if `content` is out of range. */
export function buildWheel(content: WheelContent, createId: () => string, now: string): Wheel {
  const { options, ...fields } = wheelContentSchema.parse(content);
  const id = createId();
  return {
    ...fields,
    ...UNLOCKED_STATE,
    id,
    sound: true,
    haptics: true,
    options: options.map((option, order) => ({
      ...option,
      id: createId(),
      wheelId: id,
      order,
      winCount: 0,
      removed: false,
    })),
    createdAt: now,
    updatedAt: now,
    lastSpunAt: null,
    lastDrawId: null,
    lastWin: null,
    imported: false,
    shareLink: null,
  };
}

export function getCopyName(name: string): string {
  return appendSuffix(name, ' (copy)', LIMITS.wheelNameLength.max);
}

export function getImportName(name: string, existingWheels: readonly { name: string }[]): string {
  const isTaken = existingWheels.some((wheel) => wheel.name === name);
  return isTaken ? appendSuffix(name, ' (imported)', LIMITS.wheelNameLength.max) : name;
}

/** Options that remain keep their `winCount` and `removed`. */
export function applyEdit(wheel: Wheel, edit: WheelEdit, now: string): Wheel {
  const previousOptions = new Map(wheel.options.map((option) => [option.id, option]));
  const options = edit.options.map((option, order) => ({
    ...option,
    wheelId: wheel.id,
    order,
    winCount: previousOptions.get(option.id)?.winCount ?? 0,
    removed: previousOptions.get(option.id)?.removed ?? false,
  }));
  const keepsLastWinner = options.some(({ id }) => id === wheel.lastWin?.optionId);
  return {
    ...wheel,
    ...edit,
    options,
    lastWin: keepsLastWinner ? wheel.lastWin : null,
    updatedAt: now,
  };
}

export function updateOption(
  wheel: Wheel,
  optionId: string,
  getChanges: (option: Option) => Partial<Option>,
): Wheel {
  const options = wheel.options.map((option) =>
    option.id === optionId ? { ...option, ...getChanges(option) } : option,
  );
  return { ...wheel, options };
}

/** Counts the win of `draw`, which is stored on history page `pageNumber`. Idempotent. */
export function applyWin(wheel: Wheel, draw: Draw, pageNumber: number): Wheel {
  if (wheel.lastDrawId === draw.id) return wheel;
  return {
    ...updateOption(wheel, draw.optionId, ({ winCount }) => ({
      winCount: winCount + 1,
      removed: wheel.removeWinners,
    })),
    lastDrawId: draw.id,
    lastWin: { optionId: draw.optionId, pageNumber },
    lastSpunAt: draw.at,
    imported: false,
  };
}

/** Returns the latest win to the pool. Idempotent. */
export function revertLastWin(wheel: Wheel): Wheel {
  if (!wheel.lastWin) return wheel;
  return {
    ...updateOption(wheel, wheel.lastWin.optionId, ({ winCount }) => ({
      winCount: winCount - 1,
      removed: false,
    })),
    lastWin: null,
  };
}

export function clearWins(wheel: Wheel): Wheel {
  const options = wheel.options.map((option) => ({ ...option, winCount: 0, removed: false }));
  return { ...wheel, options, lastWin: null };
}

export function findLastWinner(wheel: Wheel): Option | undefined {
  return wheel.options.find(({ id }) => id === wheel.lastWin?.optionId);
}
