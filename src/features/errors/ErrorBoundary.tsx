import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Component, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Backdrop, Button, EmptyState } from '../../components';
import { createStylesHook, useTheme } from '../../theme';

function ErrorView({ onRecover }: { onRecover(): void }): ReactNode {
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Backdrop />
      <EmptyState
        icon="lightbulb-off-outline"
        title="Something went wrong"
        message="Your saved wheels and history are safe, and so is the result of any spin that had started."
      >
        <Button variant="primary" size="large" label="Back to wheels" onPress={onRecover} />
      </EmptyState>
    </SafeAreaView>
  );
}

interface ErrorBoundaryProps {
  onRecover(): void;
  children: ReactNode;
}

/** Replaces `children` after a render error. Recovering mounts them afresh, at the wheel list. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  /** An error in the first render occurs before the navigator has hidden the splash screen. */
  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorView
        onRecover={() => {
          this.props.onRecover();
          this.setState({ hasError: false });
        }}
      />
    );
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
