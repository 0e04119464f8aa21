import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '../../components';
import { useActions } from '../../data';
import type { Wheel } from '../../domain/wheel';
import {
  EMPTY_POOL_MESSAGE,
  FlickableWheel,
  SpinButton,
  StageScreen,
  usePoolActions,
  useSpinView,
} from '../spin';
import { ExitButton } from './ExitButton';
import { KeepAwake } from './KeepAwake';
import { computePresenterLayout } from './stage/presenterLayout';
import { StagePanel } from './stage/StagePanel';
import { useLandscapeLock } from './useLandscapeLock';

interface PresenterProps {
  wheel: Wheel;
  onExit(): void;
}

export function Presenter({ wheel, onExit }: PresenterProps): ReactNode {
  const { dismissWinner } = useActions();
  const { resetPool } = usePoolActions(wheel);
  const { phase, revealedPlan, isPoolEmpty } = useSpinView(wheel);
  useLandscapeLock();

  return (
    <StageScreen
      hidesSystemBars
      computeLayout={(area) => computePresenterLayout(area, true)}
      confettiKey={revealedPlan?.drawId}
      renderWheel={(layout) => (
        <Pressable
          role="button"
          aria-label="Dismiss winner"
          aria-hidden={!revealedPlan}
          tabIndex={revealedPlan ? 0 : -1}
          onPress={dismissWinner}
          style={StyleSheet.absoluteFill}
        >
          <View style={[styles.part, layout.wheel]}>
            <FlickableWheel
              wheel={wheel}
              size={layout.wheel.width}
              pointerSide={layout.pointerSide}
            />
          </View>
        </Pressable>
      )}
    >
      {(layout) => (
        <>
          <KeepAwake />
          <StagePanel wheel={wheel} layout={layout} emptyPoolMessage={EMPTY_POOL_MESSAGE} />
          {isPoolEmpty && phase === 'idle' ? (
            <Button
              icon="restore"
              label="Reset pool"
              onPress={resetPool}
              style={[styles.part, layout.button]}
            />
          ) : (
            <SpinButton
              wheel={wheel}
              fontSize={26 * layout.scale}
              style={[styles.part, layout.button]}
            />
          )}
          <ExitButton onExit={onExit} />
        </>
      )}
    </StageScreen>
  );
}

const styles = StyleSheet.create({ part: { position: 'absolute' } });
