import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
