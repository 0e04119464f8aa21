import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, IconButton, Text } from '../../../components';
import { createStylesHook } from '../../../theme';
import { PartProgress } from '../PartProgress';
import type { PartCycle } from './usePartCycle';

export function PartControls({
  index,
  count,
  isPaused,
  togglePause,
  stepBy,
}: PartCycle): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.position}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
          {index + 1} of {count}
        </Text>
        <PartProgress filledParts={Array.from({ length: count }, (_, part) => part === index)} />
      </View>
      <IconButton icon="skip-previous" label="Previous part" onPress={() => stepBy(-1)} />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Play' : 'Pause'}
        tone="accent"
        onPress={togglePause}
      />
      <IconButton icon="skip-next" label="Next part" onPress={() => stepBy(1)} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  position: { flex: 1, gap: 6, paddingStart: spacing.xs, paddingEnd: spacing.sm },
  label: { fontVariant: ['tabular-nums'] },
}));
