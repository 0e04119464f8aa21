import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';

export function WheelsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Wheels" />
    </Screen>
  );
}
