import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Section, Text } from '../../../components';
import { createStylesHook, useTheme } from '../../../theme';

const SOURCES = [
  { icon: 'format-list-bulleted', title: 'Notes', detail: 'Bullets and numbering are removed.' },
  { icon: 'email-outline', title: 'Mail', detail: 'Recipients, or names between commas.' },
  { icon: 'table', title: 'A spreadsheet', detail: 'Numbers can set Weight or Max wins.' },
] as const;

/** Takes the preview's place while there is nothing to preview. */
export function PasteGuide(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Section title="Copy a list from">
      {SOURCES.map(({ icon, title, detail }) => (
        <View key={title} style={styles.source}>
          <Icon name={icon} size={24} color={colors.accent} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Section>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.xs },
  texts: { flex: 1 },
}));
