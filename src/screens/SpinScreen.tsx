import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';

export function SpinScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Spin" />
    </Screen>
  );
}
