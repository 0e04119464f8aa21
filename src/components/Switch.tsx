import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createStylesHook, useTheme } from '../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = I18nManager.isRTL ? -20 : 20;

/** The picture of a switch, for a control that has the `switch` role itself. */
export function SwitchTrack({ value }: { value: boolean }): ReactNode {
  const { animation } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          value && styles.thumbOn,
          { transitionProperty: 'transform', transitionDuration: animation.fastMs },
        ]}
      />
    </View>
  );
}

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  target: { justifyContent: 'center' },
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.textMuted,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { backgroundColor: colors.onAccent, transform: [{ translateX: THUMB_TRAVEL }] },
}));
