import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactNode } from 'react';

import { useStores } from '../data';
import { useServices } from '../services/Services';
import { useTheme } from '../theme';
import { createLinking } from './linking';
import type { StackRoutes } from './routes';

interface NavigationRootProps {
  /** `Linking.getInitialURL` returns the same link at every mount in a process. */
  ignoresLaunchLink: boolean;
  children: ReactNode;
}

export function NavigationRoot({ ignoresLaunchLink, children }: NavigationRootProps): ReactNode {
  const { spin } = useStores();
  const shareOrigin = useServices().share?.origin;
  const { colors } = useTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const linking = useMemo(
    () => ({
      ...createLinking(shareOrigin),
      ...(ignoresLaunchLink && { getInitialURL: () => null }),
    }),
    [shareOrigin, ignoresLaunchLink],
  );
  const theme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } }),
    [colors.background],
  );

  function handleReady(): void {
    // The launch reveals a draw that was interrupted by the app closing.
    const { status, wheelId } = spin.getState();
    if (status === 'revealed') navigation.navigate('Spin', { wheelId });
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => 'Spinlight' }}
      onReady={handleReady}
    >
      {children}
    </NavigationContainer>
  );
}
