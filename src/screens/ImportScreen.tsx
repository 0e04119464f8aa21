import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';

export function ImportScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Import" />
    </Screen>
  );
}
