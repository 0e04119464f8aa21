import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListGroup, ListRow, Section, useWindowLayout } from '../../components';
import { TEMPLATES } from '../../domain/templates';
import { createStylesHook, useTheme } from '../../theme';
import { splitIntoRows, useColumnCount } from './grid';
import { TemplateCard } from './TemplateCard';
import { useCreateFromTemplate } from './useCreateFromTemplate';

const MIN_CARD_WIDTH = 136;
const MAX_COLUMN_COUNTS = { portrait: 2, landscape: 3 };

interface TemplateGalleryProps {
  onCreated(wheelId: string): void;
  onStartBlank(): void;
}

export function TemplateGallery({ onCreated, onStartBlank }: TemplateGalleryProps): ReactNode {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useWindowLayout();
  const maxColumnCount = MAX_COLUMN_COUNTS[isLandscape ? 'landscape' : 'portrait'];
  const columnCount = Math.min(useColumnCount(MIN_CARD_WIDTH), maxColumnCount);
  const createFromTemplate = useCreateFromTemplate(onCreated);
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        isLandscape && styles.wideContent,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <ListGroup>
        <ListRow
          icon="plus"
          label="Blank wheel"
          description="Type or paste your own options."
          onPress={onStartBlank}
        />
      </ListGroup>
      <Section title="Templates">
        <View style={styles.grid}>
          {splitIntoRows(TEMPLATES, columnCount).map((row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {row.map(
                (template) =>
                  template && (
                    <TemplateCard
                      key={template.name}
                      template={template}
                      onPress={() => createFromTemplate(template)}
                    />
                  ),
              )}
            </View>
          ))}
        </View>
      </Section>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 680,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  wideContent: { maxWidth: 900 },
  grid: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
}));
