import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';

/** Returns how many cards fit across the screen. `minCardWidth` grows with the text size. */
export function useColumnCount(minCardWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { spacing } = useTheme();
  const contentWidth = width - 2 * (Math.max(left, right) + spacing.lg);
  const columnWidth = minCardWidth * Math.max(1, Math.sqrt(fontScale)) + spacing.md;
  return Math.max(1, Math.floor((contentWidth + spacing.md) / columnWidth));
}

/** Splits `items` into rows of `columnCount`. Null fills the end of the last row. */
export function splitIntoRows<Item>(
  items: readonly Item[],
  columnCount: number,
): (Item | null)[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_, columnIndex) => items[rowIndex * columnCount + columnIndex] ?? null,
    ),
  );
}
