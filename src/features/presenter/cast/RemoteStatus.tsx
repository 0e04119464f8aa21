import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, COMPACT_FONT_SCALE, Surface, Text, Touchable } from '../../../components';
import type { Wheel } from '../../../domain/wheel';
import { findLastWinner } from '../../../domain/wheelChanges';
import { createStylesHook } from '../../../theme';
import {
  describePool,
  EMPTY_POOL_MESSAGE,
  PoolSheet,
  useSpinView,
  type WheelCommands,
} from '../../spin';

interface StatusCardProps {
  label: string;
  value: string;
  testID?: string;
}

function StatusCard({ label, value, testID }: StatusCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Surface style={styles.card}>
      <Text
        variant="overline"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
      <Text
        testID={testID}
        variant="bodyStrong"
        numberOfLines={3}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {value}
      </Text>
    </Surface>
  );
}

/** The last winner, the pool count and Reset pool. */
export function RemoteStatus({
  wheel,
  commands,
}: {
  wheel: Wheel;
  commands: WheelCommands;
}): ReactNode {
  const styles = useStyles();
  const { phase, isPoolEmpty } = useSpinView(wheel);
  const [isPoolOpen, setIsPoolOpen] = useState(false);
  const isSpinning = phase === 'spinning';
  // The win is counted just before the reveal, so the name is withheld for the whole spin.
  const lastWinnerName = isSpinning ? 'Spinning…' : (findLastWinner(wheel)?.name ?? 'None yet');

  return (
    <View style={styles.status}>
      {isPoolEmpty && !isSpinning && (
        <Text
          variant="bodyStrong"
          tone="accent"
          centered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {EMPTY_POOL_MESSAGE}
        </Text>
      )}
      <View style={styles.cards}>
        <View style={styles.winner}>
          <StatusCard label="Last winner" value={lastWinnerName} />
        </View>
        <Touchable
          accessibilityHint="Opens the pool"
          disabled={isSpinning}
          onPress={() => setIsPoolOpen(true)}
        >
          <StatusCard testID="pool-counter" label="Pool" value={describePool(wheel)} />
        </Touchable>
      </View>
      <Button
        size="large"
        {...commands.reset}
        labelProps={{ maxFontSizeMultiplier: COMPACT_FONT_SCALE }}
      />
      <PoolSheet wheel={wheel} visible={isPoolOpen} onClose={() => setIsPoolOpen(false)} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  status: { gap: spacing.md },
  cards: { flexDirection: 'row', gap: spacing.sm },
  winner: { flex: 1 },
  card: { flexGrow: 1, gap: spacing.xxs, padding: 14 },
}));
