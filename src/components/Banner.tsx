import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook, useTheme } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { getToneColor, Text } from './Text';

/** With less room than this for its text, at the default text size, the action moves below it. */
const MIN_CONTENT_WIDTH = 140;

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'accent' | 'danger';
  action?: { label: string; onPress(): void };
}

/** An inline notice that stays until its cause ends. */
export function Banner({ icon, title, message, tone = 'accent', action }: BannerProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, styles[tone]]}
    >
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        <Icon name={icon} size={22} color={getToneColor(theme, tone)} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {message ? (
            <Text variant="caption" tone="muted">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && <Button size="small" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  accent: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerSoft },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
}));
