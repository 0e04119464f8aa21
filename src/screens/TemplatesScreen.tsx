import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';

export function TemplatesScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Templates" />
    </Screen>
  );
}
