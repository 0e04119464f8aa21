import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, Screen } from '../components';
import { HistoryView } from '../features/history';
import type { StackProps } from '../navigation/routes';
import { WheelScope } from './WheelScope';

export function WheelHistoryScreen({ navigation, route }: StackProps<'WheelHistory'>): ReactNode {
  const { wheelId } = route.params;
  const insets = useSafeAreaInsets();
  return (
    <WheelScope wheelId={wheelId}>
      {() => (
        <Screen insetsBottom={false}>
          <HistoryView
            initialWheelId={wheelId}
            bottomInset={insets.bottom}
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
