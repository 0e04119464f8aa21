import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';

export function FairnessScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Fairness" />
    </Screen>
  );
}
