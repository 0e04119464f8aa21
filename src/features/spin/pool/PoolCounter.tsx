import { useState, type ReactNode } from 'react';

import { COMPACT_FONT_SCALE, Icon, Text, Touchable } from '../../../components';
import { countPool } from '../../../domain/eligibility';
import type { Wheel } from '../../../domain/wheel';
import { createStylesHook, useTheme } from '../../../theme';
import { describePool } from './describePool';
import { PoolSheet } from './PoolSheet';

interface PoolCounterProps {
  wheel: Wheel;
  disabled: boolean;
}

/** Shows how many options can still win, and opens the pool sheet. */
export function PoolCounter({ wheel, disabled }: PoolCounterProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { disabledCount } = countPool(wheel.options);
  return (
    <>
      <Touchable
        accessibilityHint="Opens the pool"
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
        style={styles.counter}
      >
        <Text
          testID="pool-counter"
          variant="bodyStrong"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {describePool(wheel)}
        </Text>
        {disabledCount > 0 && (
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >{`${disabledCount} off`}</Text>
        )}
        <Icon name="chevron-up" size={18} color={colors.textMuted} />
      </Touchable>
      <PoolSheet wheel={wheel} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  counter: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, fontSize: 15 },
}));
