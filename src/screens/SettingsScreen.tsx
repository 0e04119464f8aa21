import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';
import { SettingsView } from '../features/settings';
import type { TabProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactNode {
  return (
    <Screen insetsBottom={false}>
      <TabHeader title="Settings" />
      <SettingsView onOpenFairness={() => navigation.navigate('Fairness')} />
    </Screen>
  );
}
