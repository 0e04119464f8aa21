import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../theme';

/** A card with a hairline border. */
export function Surface({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, style]} />;
}

const useStyles = createStylesHook(({ colors, radius, spacing, shadow }) => ({
  surface: {
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
}));
