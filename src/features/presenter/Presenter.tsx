import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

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
import { computePresenterLayout, type PresenterLayout } from './stage/presenterLayout';
import { SlidingFrame } from './stage/SlidingFrame';
import { StagePanel } from './stage/StagePanel';
import { useLandscapeLock } from './useLandscapeLock';

function PresenterContent({ wheel, layout }: { wheel: Wheel; layout: PresenterLayout }): ReactNode {
  const { dismissWinner } = useActions();
  const { resetPool } = usePoolActions(wheel);
  const { phase, isPoolEmpty } = useSpinView(wheel);
  const isRevealed = phase === 'revealed';
  const shift = isRevealed ? layout.revealShift : 0;

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dismiss winner"
        aria-hidden={!isRevealed}
        tabIndex={isRevealed ? 0 : -1}
        onPress={dismissWinner}
        style={StyleSheet.absoluteFill}
      >
        <SlidingFrame frame={layout.wheel} shift={shift}>
          <FlickableWheel
            wheel={wheel}
            size={layout.wheel.width}
            pointerSide={layout.pointerSide}
          />
        </SlidingFrame>
      </Pressable>
      <StagePanel wheel={wheel} layout={layout} emptyPoolMessage={EMPTY_POOL_MESSAGE} />
      <SlidingFrame frame={layout.button} shift={shift / 2}>
        {isPoolEmpty && phase === 'idle' ? (
          <Button
            label="Reset pool"
            onPress={resetPool}
            style={styles.button}
            labelProps={{
              allowFontScaling: false,
              style: { fontSize: 24 * layout.scale, lineHeight: 32 * layout.scale },
            }}
          />
        ) : (
          <SpinButton wheel={wheel} fontSize={26 * layout.scale} style={styles.button} />
        )}
      </SlidingFrame>
    </>
  );
}

export function Presenter({ wheel, onExit }: { wheel: Wheel; onExit(): void }): ReactNode {
  const { revealedPlan } = useSpinView(wheel);
  useLandscapeLock();
  return (
    <StageScreen
      hidesSystemBars
      computeLayout={(area) => computePresenterLayout(area, true)}
      confettiKey={revealedPlan?.drawId}
    >
      {(layout) => (
        <>
          <KeepAwake />
          <PresenterContent wheel={wheel} layout={layout} />
          <ExitButton onExit={onExit} />
        </>
      )}
    </StageScreen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
