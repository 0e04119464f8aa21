import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '../components';
import { useWheel } from '../data';
import type { Wheel } from '../domain/wheel';
import { ThemeProvider } from '../theme';

interface WheelScopeProps {
  wheelId: string;
  children(wheel: Wheel): ReactNode;
}

/** Gives one of a wheel's own screens the wheel and its theme. */
export function WheelScope({ wheelId, children }: WheelScopeProps): ReactNode {
  const navigation = useNavigation();
  const wheel = useWheel(wheelId);
  if (wheel)
    return (
      <ThemeProvider key={wheel.id} themeIndex={wheel.theme}>
        {children(wheel)}
      </ThemeProvider>
    );
  return (
    <Screen>
      <EmptyState
        icon="help-circle-outline"
        title="Wheel not found"
        message="This wheel is no longer on this device."
      >
        <Button variant="primary" label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
