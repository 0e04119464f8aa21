import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, MIN_TOUCH_SIZE, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { COMPACT_FONT_SCALE, getToneColor, Text, type TextTone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  showsLabel?: boolean;
  maxLabelScale?: number;
  variant?: 'filled' | 'plain';
  tone?: TextTone;
}

export function IconButton({
  icon,
  label,
  showsLabel = false,
  maxLabelScale = COMPACT_FONT_SCALE,
  variant = 'filled',
  tone = 'default',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.base, style]}>
      <View style={[styles.circle, variant === 'filled' && styles.filled]}>
        <Icon name={icon} size={21} color={getToneColor(theme, tone)} />
      </View>
      {showsLabel && (
        <Text
          variant="caption"
          tone="muted"
          centered
          maxFontSizeMultiplier={maxLabelScale}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  base: { alignItems: 'center', gap: spacing.xs },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  label: { fontSize: 12, lineHeight: 16 },
}));
