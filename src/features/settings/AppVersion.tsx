import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark, Text } from '../../components';
import { createStylesHook } from '../../theme';

export function AppVersion(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <BrandMark size={48} />
      <View>
        <Text variant="bodyStrong" centered>
          Spinlight
        </Text>
        <Text variant="caption" tone="muted" centered>
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  container: { alignItems: 'center', gap: spacing.sm },
}));
