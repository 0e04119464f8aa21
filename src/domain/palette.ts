/** Upper-case `#RRGGBB` colors. A palette has at least three. */
export type Palette = readonly string[];

/** Returns the first color at or after `startIndex` that differs from every neighbor. */
function findDistinctColor(
  palette: Palette,
  startIndex: number,
  neighbors: readonly (string | undefined)[],
): string {
  const excludedColors = neighbors.map((neighbor) => neighbor?.toUpperCase());
  const offset = startIndex % palette.length;
  const color = [...palette.slice(offset), ...palette.slice(0, offset)].find(
    (candidate) => !excludedColors.includes(candidate),
  );
  if (!color) throw new RangeError(`palette needs at least 3 colors, received ${palette.length}`);
  return color;
}

/**
 * Replaces each null in `colors` with the palette color that follows its predecessor's. A new color
 * differs from both neighbors, and the last and first entries are neighbors.
 */
export function fillColors(colors: readonly (string | null)[], palette: Palette): string[] {
  const filled: string[] = [];
  for (const [index, color] of colors.entries()) {
    const previous = filled[index - 1] ?? colors.at(-1) ?? undefined;
    const next = index === colors.length - 1 ? filled[0] : (colors[index + 1] ?? undefined);
    const previousIndex = index === 0 ? -1 : palette.indexOf(previous?.toUpperCase() ?? '');
    const startIndex = previousIndex === -1 ? index : previousIndex + 1;
    filled.push(color ?? findDistinctColor(palette, startIndex, [previous, next]));
  }
  return filled;
}

/** Maps each color of `oldPalette` to the same index of `newPalette`. Custom colors are kept. */
export function convertColor(color: string, oldPalette: Palette, newPalette: Palette): string {
  return newPalette[oldPalette.indexOf(color.toUpperCase())] ?? color;
}
