import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '../../theme';

/** At the normal text size. Larger text needs a proportionally wider window. */
const TWO_COLUMN_MIN_WIDTH = 660;

interface ColumnsPageProps {
  firstColumn: ReactNode;
  secondColumn: ReactNode;
}

/** A scrolling page whose columns sit side by side in a wide window, and stack otherwise. */
export function ColumnsPage({ firstColumn, secondColumn }: ColumnsPageProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= TWO_COLUMN_MIN_WIDTH * Math.max(1, fontScale);
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.page, isWide && styles.widePage]}>
      <View style={columnStyle}>{firstColumn}</View>
      <View style={columnStyle}>{secondColumn}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  page: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  widePage: { flexDirection: 'row' },
  column: { gap: spacing.xl },
  wideColumn: { flex: 1 },
}));
