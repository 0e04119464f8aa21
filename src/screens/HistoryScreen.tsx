import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';
import { HistoryView } from '../features/history';
import type { TabProps } from '../navigation/routes';

export function HistoryScreen({ navigation }: TabProps<'History'>): ReactNode {
  return (
    <Screen insetsBottom={false}>
      <HistoryView
        initialWheelId={null}
        renderHeader={(action) => <TabHeader title="History" action={action} />}
        onSpin={() => navigation.navigate('Wheels')}
      />
    </Screen>
  );
}
