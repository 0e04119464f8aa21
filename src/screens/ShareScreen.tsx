import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';

export function ShareScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Share" />
    </Screen>
  );
}
