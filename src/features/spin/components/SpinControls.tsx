import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, IconButton, useWindowLayout } from '../../../components';
import type { Wheel } from '../../../domain/wheel';
import { createStylesHook } from '../../../theme';
import { PoolCounter } from '../pool/PoolCounter';
import { useSpinView } from '../useSpinView';
import type { WheelCommands } from '../useWheelCommands';
import { SpinButton } from './SpinButton';

const BAR_COMMANDS = ['history', 'share', 'present', 'lock', 'reset'] as const;

interface SpinControlsProps {
  wheel: Wheel;
  commands: WheelCommands;
  isCompact: boolean;
  onShowCastHelp(): void;
}

export function SpinControls({
  wheel,
  commands,
  isCompact,
  onShowCastHelp,
}: SpinControlsProps): ReactNode {
  const styles = useStyles();
  const { phase } = useSpinView(wheel);
  const { isNarrow } = useWindowLayout();
  // Five enlarged labels would wrap, and compact controls have no room for a second line.
  const maxLabelScale = isCompact && isNarrow ? 1 : COMPACT_FONT_SCALE;
  return (
    <View style={styles.controls}>
      <View style={styles.poolRow}>
        <IconButton variant="plain" tone="muted" {...commands.explain} />
        <PoolCounter wheel={wheel} disabled={phase === 'spinning'} />
        <IconButton
          variant="plain"
          tone="muted"
          icon="cast"
          label="Show on a TV"
          disabled={phase === 'spinning'}
          onPress={onShowCastHelp}
        />
      </View>
      <SpinButton wheel={wheel} fontSize={22} style={{ height: isCompact ? 56 : 66 }} />
      <View style={styles.bar}>
        {BAR_COMMANDS.map((name) => (
          <IconButton
            key={name}
            showsLabel
            maxLabelScale={maxLabelScale}
            {...commands[name]}
            style={styles.barButton}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  controls: { flex: 1, justifyContent: 'space-between' },
  poolRow: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  bar: { flexDirection: 'row', marginHorizontal: -spacing.md },
  barButton: { flex: 1 },
}));
