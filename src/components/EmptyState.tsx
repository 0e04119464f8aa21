import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { applyAlpha, createStylesHook, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useWindowLayout } from './useWindowLayout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The actions that lead on from here. */
  children?: ReactNode;
}

/** Fills its parent with an empty or error state, and scrolls if the text does not fit. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { isShort, isLandscape } = useWindowLayout();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!(isShort && isLandscape) && (
        <View style={styles.outerRing}>
          <View style={styles.innerRing}>
            <Icon name={icon} size={36} color={colors.accent} />
          </View>
        </View>
      )}
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      <Text tone="muted" centered style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  outerRing: {
    padding: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: applyAlpha(colors.accent, 0.18),
  },
  innerRing: {
    padding: 20,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: applyAlpha(colors.accent, 0.4),
    backgroundColor: colors.accentSoft,
  },
  message: { maxWidth: 340 },
  actions: { gap: spacing.sm, marginTop: spacing.md, minWidth: 200 },
}));
