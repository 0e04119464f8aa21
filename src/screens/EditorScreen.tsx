import type { ReactNode } from 'react';

import { WheelEditor } from '../features/editor';
import type { StackProps } from '../navigation/routes';
import { WheelScope } from './WheelScope';

export function EditorScreen({ navigation, route }: StackProps<'Editor'>): ReactNode {
  const callbacks = {
    onBack: navigation.goBack,
    onSaved: (wheelId: string) => navigation.popTo('Spin', { wheelId }),
  };
  if (!route.params) return <WheelEditor {...callbacks} />;
  return (
    <WheelScope wheelId={route.params.wheelId}>
      {(wheel) => <WheelEditor wheel={wheel} {...callbacks} />}
    </WheelScope>
  );
}
