import { useIsFocused } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, useTheme } from '../theme';
import { Backdrop } from './backdrop';

function SystemBars({ isHidden }: { isHidden: boolean }): ReactNode {
  const { colors, scheme } = useTheme();
  const contentStyle = scheme === 'dark' ? 'light' : 'dark';
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);
  return (
    <>
      <StatusBar style={contentStyle} hidden={isHidden} />
      <NavigationBar style={contentStyle} hidden={isHidden} />
    </>
  );
}

interface ScreenProps {
  /** Drawn edge to edge behind the content. The default is the theme's subtle backdrop. */
  background?: ReactNode;
  /** False when a tab bar or a scroll view's own padding clears the home bar. */
  insetsBottom?: boolean;
  hidesSystemBars?: boolean;
  children?: ReactNode;
}

/** The root of a screen: themed background, system bars and safe area. */
export function Screen({
  background,
  insetsBottom = true,
  hidesSystemBars = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const margins = {
    marginTop: insets.top,
    marginHorizontal: Math.max(insets.left, insets.right),
    marginBottom: insetsBottom ? insets.bottom : 0,
  };
  return (
    <View style={styles.screen}>
      {isFocused && <SystemBars isHidden={hidesSystemBars} />}
      {background ?? <Backdrop intensity="subtle" />}
      <View style={[styles.content, margins]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1 },
}));
