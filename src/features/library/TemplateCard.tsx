import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable, useWindowLayout } from '../../components';
import type { Template } from '../../domain/templates';
import { createStylesHook, useTheme } from '../../theme';
import { WheelTile } from '../themePicker';
import { computeTemplateSegments } from './templateSegments';

interface TemplateCardProps {
  template: Template;
  onPress(): void;
}

export function TemplateCard({ template, onPress }: TemplateCardProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { isLandscape, isShort } = useWindowLayout();
  const segments = useMemo(() => computeTemplateSegments(template, theme), [template, theme]);
  return (
    <Touchable
      aria-label={template.name}
      accessibilityHint={template.description}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.picture, isLandscape && isShort && styles.shortPicture]}>
        <WheelTile
          themeIndex={theme.index}
          segments={segments}
          wheelStyle={template.settings.style}
        />
      </View>
      <View style={styles.texts}>
        <View style={styles.title}>
          <Icon name={template.icon} size={18} color={theme.colors.accent} />
          <Text variant="bodyStrong" style={styles.name}>
            {template.name}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {template.description}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing, shadow }) => ({
  card: {
    flex: 1,
    padding: 6,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  picture: { aspectRatio: 1.3, overflow: 'hidden', borderRadius: radius.md },
  shortPicture: { aspectRatio: 2 },
  texts: { gap: spacing.xxs, padding: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
}));
