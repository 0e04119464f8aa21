import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner, Icon, Section, Text } from '../../../components';
import { createStylesHook, useTheme } from '../../../theme';

const SOURCES = [
  { icon: 'format-list-bulleted', title: 'Notes', detail: 'Bullets and numbering are removed.' },
  { icon: 'email-outline', title: 'Mail', detail: 'Recipients, or names between commas.' },
  { icon: 'table', title: 'A spreadsheet', detail: 'Numbers can set Weight or Max wins.' },
] as const;

/** Replaces the preview while there is nothing to preview. `error` is why the text was refused. */
export function PasteGuide({ error }: { error?: string }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  if (error !== undefined) {
    return <Banner tone="danger" icon="alert-circle" title="Try a shorter list" message={error} />;
  }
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
