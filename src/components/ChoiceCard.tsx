import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '../theme';
import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceCardProps extends TouchableProps {
  label: string;
  isSelected: boolean;
}

/** A radio button that shows a square picture. Its parent needs the `radiogroup` role. */
export function ChoiceCard({
  label,
  isSelected,
  style,
  children,
  ...props
}: ChoiceCardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      {...props}
      style={[styles.card, style]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.picture}>{children}</View>
        {isSelected && (
          <View style={styles.badge}>
            <Icon name="check-bold" size={13} color={colors.onAccent} />
          </View>
        )}
      </View>
      <Text
        variant="captionStrong"
        tone={isSelected ? 'accent' : 'muted'}
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  card: { gap: spacing.xs },
  ring: { padding: 2, borderRadius: radius.md + 4, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: -5,
    end: -5,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
