import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable, useWindowLayout } from '../../components';
import type { Template } from '../../domain/templates';
import { createStylesHook, useTheme } from '../../theme';
import { WheelTile } from '../themePicker';
import { useCardStyles } from './cardStyles';
import { computeTemplateSegments } from './templateSegments';

interface TemplateCardProps {
  template: Template;
  onPress(): void;
}

export function TemplateCard({ template, onPress }: TemplateCardProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const { isLandscape, isShort } = useWindowLayout();
  const segments = useMemo(() => computeTemplateSegments(template, theme), [template, theme]);
  return (
    <Touchable
      aria-label={template.name}
      accessibilityHint={template.description}
      onPress={onPress}
      style={[cardStyles.card, styles.card]}
    >
      <View
        style={[cardStyles.picture, styles.picture, isLandscape && isShort && styles.shortPicture]}
      >
        <WheelTile
          themeIndex={theme.index}
          segments={segments}
          wheelStyle={template.settings.style}
          showsIcons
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

const useStyles = createStylesHook(({ spacing }) => ({
  card: { flex: 1 },
  picture: { aspectRatio: 1.3 },
  shortPicture: { aspectRatio: 2 },
  texts: { gap: spacing.xxs, padding: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
}));
