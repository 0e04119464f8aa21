import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';

import { Presenter, useExternalDisplay } from '../features/presenter';
import { useActiveWheelOnFocus } from '../features/spin';
import type { StackProps } from '../navigation/routes';
import { WheelScope } from './WheelScope';

/** The actions that the back gesture and Android's back button dispatch. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function PresenterScreen({ navigation, route }: StackProps<'Presenter'>): ReactNode {
  const { wheelId } = route.params;
  const isCasting = useExternalDisplay() !== null;
  const isFocused = useIsFocused();
  const exit = useCallback(() => navigation.popTo('Spin', { wheelId }), [navigation, wheelId]);

  useActiveWheelOnFocus(wheelId);
  usePreventRemove(true, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
  });
  // The display takes over the presentation, and the Spin screen becomes its remote.
  useEffect(() => {
    if (isCasting && isFocused) exit();
  }, [isCasting, isFocused, exit]);

  return (
    <WheelScope wheelId={wheelId}>
      {(wheel) => <Presenter wheel={wheel} onExit={exit} />}
    </WheelScope>
  );
}
