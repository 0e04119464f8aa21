import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createStylesHook, useTheme } from '../../theme';

/** The View carries the name, because ActivityIndicator ignores `aria-label` on a phone. */
export function LoadingIndicator({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
