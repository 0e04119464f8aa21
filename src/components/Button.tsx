import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { createStylesHook, FONT_FAMILIES, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { COMPACT_FONT_SCALE, getToneColor, MAX_FONT_SCALE, Text, type TextProps } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOK_TONES = {
  inactive: 'muted',
  primary: 'onAccent',
  secondary: 'default',
  quiet: 'muted',
  danger: 'danger',
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  size?: 'small' | 'medium' | 'large';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  labelProps?: TextProps;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  size = 'medium',
  isBusy = false,
  disabled,
  style,
  labelProps,
  ...props
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  // A faded accent looks muddy, so a disabled primary button takes the neutral look instead.
  const look = disabled && variant === 'primary' ? 'inactive' : variant;
  const tone = LOOK_TONES[look];
  const color = getToneColor(theme, tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...props}
      style={[styles.base, styles[size], styles[look], isBusy && styles.busy, style]}
    >
      {look === 'primary' && (
        <LinearGradient
          colors={[theme.colors.accentLight, theme.colors.accent]}
          locations={[0, 0.6]}
          style={styles.gradient}
        />
      )}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} size={19} />
      )}
      <Text
        variant="bodyStrong"
        tone={tone}
        centered
        maxFontSizeMultiplier={size === 'small' ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        {...labelProps}
        style={[styles.label, variant === 'primary' && styles.primaryLabel, labelProps?.style]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ scheme, colors, radius, spacing, shadow }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  small: { minHeight: 44 },
  medium: { minHeight: 50 },
  large: { minHeight: 56 },
  primary: { backgroundColor: colors.accent, boxShadow: shadow.accentGlow },
  secondary: {
    // On a light backdrop the raised surface is too close to the background.
    backgroundColor: scheme === 'light' ? colors.surface : colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.border,
  },
  quiet: { paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.dangerSoft, borderWidth: 1, borderColor: colors.danger },
  inactive: {
    opacity: 0.7,
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.border,
  },
  busy: { opacity: 0.85 },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radius.pill },
  label: { flexShrink: 1 },
  primaryLabel: { fontFamily: FONT_FAMILIES.bold },
}));
