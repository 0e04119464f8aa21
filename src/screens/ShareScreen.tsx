import type { ReactNode } from 'react';

import { Header, Screen } from '../components';
import { formatCount } from '../domain/text';
import { SharePanel } from '../features/sharing';
import type { StackProps } from '../navigation/routes';
import { WheelScope } from './WheelScope';

export function ShareScreen({ navigation, route }: StackProps<'Share'>): ReactNode {
  return (
    <WheelScope wheelId={route.params.wheelId}>
      {(wheel) => (
        <Screen>
          <Header
            title="Share"
            subtitle={`${wheel.name} · ${formatCount(wheel.options.length, 'option')}`}
            onBack={navigation.goBack}
          />
          <SharePanel wheel={wheel} />
        </Screen>
      )}
    </WheelScope>
  );
}
