import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';

export function HistoryScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="History" />
    </Screen>
  );
}
