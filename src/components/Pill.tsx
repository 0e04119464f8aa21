import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { getToneColor, Text } from './Text';

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: 'muted' | 'accent' | 'danger';
}

/** A status label. For a pressable one, use Chip. */
export function Pill({ label, icon, tone = 'muted' }: PillProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles[tone]]}>
      {icon && <Icon name={icon} size={13} color={getToneColor(theme, tone)} />}
      <Text variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  muted: { backgroundColor: colors.surfaceRaised },
  accent: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerSoft },
  label: { flexShrink: 1, fontSize: 12 },
}));
