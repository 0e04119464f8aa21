import type { ReactNode } from 'react';

import { Header, Screen } from '../components';
import { FairnessGuide } from '../features/settings';
import type { StackProps } from '../navigation/routes';

export function FairnessScreen({ navigation }: StackProps<'Fairness'>): ReactNode {
  return (
    <Screen insetsBottom={false}>
      <Header title="How the draw works" onBack={navigation.goBack} />
      <FairnessGuide />
    </Screen>
  );
}
