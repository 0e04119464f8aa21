import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '../../../components';
import { createStylesHook, useTheme } from '../../../theme';

/** A line of small print with an icon. */
export function Note({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={colors.textMuted} />
      <Text variant="caption" tone="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
  text: { flexShrink: 1 },
}));
