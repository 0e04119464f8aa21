import type { ReactNode } from 'react';

import { Screen, TabHeader } from '../components';

export function EditorScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Editor" />
    </Screen>
  );
}
