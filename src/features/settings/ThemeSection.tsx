import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Section, Surface, Text, useWindowLayout } from '../../components';
import { computeSegments } from '../../domain/segments';
import { createStylesHook, getTheme } from '../../theme';
import { ThemePicker, WheelTile } from '../themePicker';
import { createExampleOptions } from './createExampleOptions';

interface ThemeSectionProps {
  themeIndex: number;
  onSelect(themeIndex: number): void;
}

export function ThemeSection({ themeIndex, onSelect }: ThemeSectionProps): ReactNode {
  const styles = useStyles();
  const { isTablet, isLandscape } = useWindowLayout();
  const segments = useMemo(
    () =>
      computeSegments({
        options: createExampleOptions(getTheme(themeIndex).palette),
        oddsMode: 'fair',
        hiddenOdds: false,
      }),
    [themeIndex],
  );

  return (
    <Section title="Default theme">
      <Surface style={styles.card}>
        {isTablet && (
          <View style={[styles.preview, isLandscape && styles.widePreview]}>
            <WheelTile themeIndex={themeIndex} wheelStyle="pegboard" segments={segments} />
          </View>
        )}
        <ThemePicker
          label="Default theme"
          selectedIndex={themeIndex}
          segments={segments}
          wheelStyle="classic"
          onSelect={onSelect}
        />
        <Text variant="caption" tone="muted" style={styles.note}>
          Used for the app and for new wheels. Saved wheels keep their own theme.
        </Text>
      </Surface>
    </Section>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  preview: {
    aspectRatio: 1,
    margin: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  widePreview: { aspectRatio: 2.5 },
  note: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
}));
