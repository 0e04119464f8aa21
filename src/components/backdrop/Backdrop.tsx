import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';
import type { Point } from './paths';

interface BackdropProps {
  focus?: Point;
  intensity?: 'stage' | 'subtle';
}

export function Backdrop(_props: BackdropProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />;
}
