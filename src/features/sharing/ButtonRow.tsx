import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '../../theme';

const MIN_BUTTON_WIDTH = 136;

/** Buttons of equal width that stack when their labels would not fit side by side. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale }}>
          {button}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
