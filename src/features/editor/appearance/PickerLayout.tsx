import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStylesHook } from '../../../theme';

/** A text field above scrolling choices. The field stays in place, so no keyboard covers it. */
export function PickerLayout({
  field,
  children,
}: {
  field: ReactNode;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.field}>{field}</View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.choices}
      >
        {children}
      </ScrollView>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  choices: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
}));
