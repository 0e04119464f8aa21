import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';

export function WheelHistoryScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="WheelHistory" />
    </Screen>
  );
}
