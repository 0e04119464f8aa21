import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '../../theme';

/** At the normal text size. Larger text needs a proportionally wider window. */
const TWO_COLUMN_MIN_WIDTH = 660;

interface ColumnsPageProps {
  /** Spans both columns, above them. */
  header: ReactNode;
  firstColumn: ReactNode;
  secondColumn: ReactNode;
  /** The height of the home bar, if the page scrolls behind it. */
  bottomInset?: number;
}

/** A scrolling page whose columns sit side by side in a wide window, and stack otherwise. */
export function ColumnsPage({
  header,
  firstColumn,
  secondColumn,
  bottomInset = 0,
}: ColumnsPageProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= TWO_COLUMN_MIN_WIDTH * Math.max(1, fontScale);
  const columnStyle = [styles.stack, isWide && styles.wideColumn];
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      {header}
      <View style={[styles.stack, isWide && styles.row, { marginBottom: bottomInset }]}>
        <View style={columnStyle}>{firstColumn}</View>
        <View style={columnStyle}>{secondColumn}</View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  page: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  stack: { gap: spacing.xl },
  row: { flexDirection: 'row' },
  wideColumn: { flex: 1 },
}));
