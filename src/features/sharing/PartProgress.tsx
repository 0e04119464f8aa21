import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyAlpha, createStylesHook } from '../../theme';

/** With more parts, the gaps would leave the bars no width on a narrow phone. */
const MAX_SEPARATED_PART_COUNT = 20;

/** One bar for each part of a code. It is decorative: the text beside it gives the numbers. */
export function PartProgress({ filledParts }: { filledParts: readonly boolean[] }): ReactNode {
  const styles = useStyles();
  const isSeparated = filledParts.length <= MAX_SEPARATED_PART_COUNT;
  return (
    <View aria-hidden style={[styles.track, isSeparated && styles.separatedTrack]}>
      {filledParts.map((isFilled, index) => (
        <View
          key={index}
          style={[styles.bar, isSeparated && styles.separatedBar, isFilled && styles.filled]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  track: { flexDirection: 'row', overflow: 'hidden', borderRadius: radius.pill },
  separatedTrack: { gap: spacing.xxs },
  bar: { flex: 1, height: 5, backgroundColor: applyAlpha(colors.textMuted, 0.3) },
  separatedBar: { borderRadius: radius.pill },
  filled: { backgroundColor: colors.accent },
}));
