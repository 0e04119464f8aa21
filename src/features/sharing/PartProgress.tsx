import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyAlpha, createStylesHook } from '../../theme';

/** One bar for each part of a code. It is decorative: the text beside it gives the numbers. */
export function PartProgress({ filledParts }: { filledParts: readonly boolean[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {filledParts.map((isFilled, index) => (
        <View key={index} style={[styles.bar, isFilled && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  track: { flexDirection: 'row', gap: spacing.xxs },
  bar: {
    flex: 1,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: applyAlpha(colors.textMuted, 0.3),
  },
  filled: { backgroundColor: colors.accent },
}));
