import type { ReactNode } from 'react';

import { Header, Screen } from '../components';
import { HistoryView } from '../features/history';
import type { StackProps } from '../navigation/routes';
import { WheelScope } from './WheelScope';

export function WheelHistoryScreen({ navigation, route }: StackProps<'WheelHistory'>): ReactNode {
  const { wheelId } = route.params;
  return (
    <WheelScope wheelId={wheelId}>
      {() => (
        <Screen>
          <HistoryView
            initialWheelId={wheelId}
            renderHeader={(action) => (
              <Header title="History" onBack={navigation.goBack} action={action} />
            )}
            onSpin={() => navigation.popTo('Spin', { wheelId })}
          />
        </Screen>
      )}
    </WheelScope>
  );
}
