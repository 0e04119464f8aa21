import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';

export function PresenterScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Presenter" />
    </Screen>
  );
}
