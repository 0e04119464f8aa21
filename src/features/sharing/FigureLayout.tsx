import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useElementSize, useWindowLayout, type Size } from '../../components';
import { createStylesHook, useTheme } from '../../theme';

const MAX_FIGURE_SIZE = 520;
const MAX_COLUMN_WIDTH = 552;
const LANDSCAPE_WIDTH_FRACTION = 0.46;

interface FigureLayoutProps {
  /** The figure is mounted again when the device rotates, so it must hold no state. */
  renderFigure(size: number): ReactNode;
  /** The most of the height that the figure takes in portrait. */
  heightFraction: number;
  /** The figure keeps this size in portrait even if the rest must then scroll. */
  minFigureSize?: number;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A square figure above a scrolling column, or beside it in landscape. */
export function FigureLayout({
  renderFigure,
  heightFraction,
  minFigureSize = 0,
  footer,
  children,
}: FigureLayoutProps): ReactNode {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { isLandscape, isTablet } = useWindowLayout();
  const [size, handleLayout] = useElementSize();

  function getFigureSize({ width, height }: Size): number {
    const limits = isLandscape
      ? [width * LANDSCAPE_WIDTH_FRACTION, height - spacing.lg]
      : [width - 2 * spacing.lg, Math.max(height * heightFraction, minFigureSize)];
    return Math.floor(Math.min(MAX_FIGURE_SIZE, ...limits));
  }

  const figure = size && renderFigure(getFigureSize(size));
  return (
    <View
      onLayout={handleLayout}
      style={[styles.root, isLandscape && styles.row, isTablet && styles.wideGap]}
    >
      {isLandscape && <View style={styles.sideFigure}>{figure}</View>}
      <View style={[styles.pane, isLandscape && styles.sidePane]}>
        <KeyboardAwareScrollView
          bottomOffset={spacing.xl}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={[
            styles.column,
            styles.content,
            (isLandscape || isTablet) && styles.centered,
          ]}
        >
          {!isLandscape && <View style={styles.topFigure}>{figure}</View>}
          {children}
        </KeyboardAwareScrollView>
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  root: { flex: 1 },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  wideGap: { gap: spacing.xxl },
  pane: { flex: 1 },
  sidePane: { maxWidth: MAX_COLUMN_WIDTH },
  sideFigure: { justifyContent: 'center', paddingStart: spacing.lg, paddingBottom: spacing.sm },
  topFigure: { alignItems: 'center' },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: spacing.lg,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  centered: { justifyContent: 'center' },
  footer: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
