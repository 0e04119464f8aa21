import type { ReactNode } from 'react';

import { createStylesHook, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Makes the chip a radio button. Its parent then needs the `radiogroup` role. */
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected, style, ...props }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const shownIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      {...props}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {shownIcon && <Icon name={shownIcon} size={18} color={colors.accent} />}
      <Text variant="bodyStrong" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1, fontSize: 15 },
}));
