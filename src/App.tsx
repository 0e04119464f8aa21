import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider, PortalHost, ToastProvider } from './components';
import { createStores, StoresContext, useActions, useDataState } from './data';
import { ErrorBoundary } from './features/errors';
import { LockProvider } from './features/lock';
import { ExternalDisplayHost } from './features/presenter';
import { SpinProvider } from './features/spin';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, type Services } from './services/Services';
import { ThemeProvider, useAppFonts } from './theme';

interface AppProps {
  services: Services;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

function AppContent({ children }: Pick<AppProps, 'children'>): ReactNode {
  const areFontsLoaded = useAppFonts();
  const isDataLoaded = useDataState(({ isLoaded }) => isLoaded);
  const themeIndex = useDataState(({ settings }) => settings.defaultTheme);
  const { setActiveWheel } = useActions();
  const [hasRecovered, setHasRecovered] = useState(false);

  /** The launch link or a revealed draw would reopen the screen that failed. */
  function handleRecover(): void {
    setHasRecovered(true);
    void setActiveWheel(null);
  }

  // The splash screen stays until NavigationRoot is ready.
  if (!areFontsLoaded || !isDataLoaded) return null;

  return (
    <ThemeProvider themeIndex={themeIndex}>
      <ErrorBoundary onRecover={handleRecover}>
        <NavigationRoot ignoresLaunchLink={hasRecovered}>
          <ActionSheetProvider>
            <ToastProvider>
              <SpinProvider>
                <PortalHost>
                  <ConfirmProvider>
                    <LockProvider>
                      <RootNavigator />
                      {children}
                    </LockProvider>
                  </ConfirmProvider>
                </PortalHost>
                <ExternalDisplayHost />
              </SpinProvider>
            </ToastProvider>
          </ActionSheetProvider>
        </NavigationRoot>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ services, children }: AppProps): ReactNode {
  const [stores] = useState(() => createStores(services));
  useEffect(() => {
    void stores.actions.loadData();
  }, [stores]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppContent>{children}</AppContent>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
