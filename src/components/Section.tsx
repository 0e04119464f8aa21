import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme';
import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A group of content under a small uppercase heading. */
export function Section({ title, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" tone="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
}));
