import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { Screen } from '../components';
import {
  CastHelpSheet,
  CastRemote,
  useDisplayDisconnect,
  useExternalDisplay,
} from '../features/presenter';
import { SpinStage, useActiveWheel, type WheelDestination } from '../features/spin';
import type { StackProps } from '../navigation/routes';
import { useServices } from '../services/Services';
import { WheelScope } from './WheelScope';

export function SpinScreen({ navigation, route }: StackProps<'Spin'>): ReactNode {
  const { wheelId } = route.params;
  const { cast } = useServices();
  const Content = useExternalDisplay() ? CastRemote : SpinStage;
  const [isCastHelpOpen, setIsCastHelpOpen] = useState(false);
  // A wheel under Presenter would double the cost of every frame.
  const isUnderPresenter = useNavigationState(({ routes }) => routes.at(-1)?.name === 'Presenter');
  useActiveWheel(wheelId);
  // The remote must not open under the help that the host has just followed.
  useEffect(() => cast.subscribe(() => setIsCastHelpOpen(false)), [cast]);
  useDisplayDisconnect(() => {
    if (navigation.isFocused()) navigation.navigate('Presenter', { wheelId });
  });

  function openScreen(destination: WheelDestination): void {
    if (destination === 'Fairness') navigation.navigate(destination);
    else navigation.navigate(destination, { wheelId });
  }

  return (
    <WheelScope wheelId={wheelId}>
      {(wheel) =>
        isUnderPresenter ? (
          <Screen />
        ) : (
          <>
            <Content
              wheel={wheel}
              onBack={navigation.goBack}
              onOpen={openScreen}
              onShowCastHelp={() => setIsCastHelpOpen(true)}
            />
            <CastHelpSheet visible={isCastHelpOpen} onClose={() => setIsCastHelpOpen(false)} />
          </>
        )
      }
    </WheelScope>
  );
}
