import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '../../components';
import { createStylesHook, useTheme } from '../../theme';

export const MAX_WINS_HINT = 'Remove winners overrides Max wins: each option wins only once.';

/** A note on how settings interact, with an optional control at its end. */
export function Hint({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <Icon name="information-outline" size={18} color={colors.accent} />
      <Text variant="caption" tone="muted" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  message: { flex: 1 },
}));
