import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Backdrop, type Size } from '../../../components';
import type { Wheel } from '../../../domain/wheel';
import { ActiveWheel, useSpinView } from '../../spin';
import { Confetti } from '../../wheel';
import { computePresenterLayout } from '../stage/presenterLayout';
import { SlidingFrame } from '../stage/SlidingFrame';
import { StagePanel } from '../stage/StagePanel';

/** Many TVs crop up to this fraction of the picture at each edge. */
const OVERSCAN_FRACTION = 0.05;

/** The Presenter view without controls, scaled from the display's size alone. */
export function ExternalStage({ wheel, display }: { wheel: Wheel; display: Size }): ReactNode {
  const { revealedPlan } = useSpinView(wheel);
  const left = display.width * OVERSCAN_FRACTION;
  const top = display.height * OVERSCAN_FRACTION;
  const safeArea = { left, top, width: display.width - 2 * left, height: display.height - 2 * top };
  const layout = computePresenterLayout(safeArea, false);
  const focus = {
    x: (left + layout.wheel.left + layout.wheel.width / 2) / display.width,
    y: (top + layout.wheel.top + layout.wheel.height / 2) / display.height,
  };

  return (
    <>
      <Backdrop focus={focus} />
      {revealedPlan && <Confetti key={revealedPlan.drawId} />}
      <View style={[styles.safeArea, safeArea]}>
        <SlidingFrame frame={layout.wheel} shift={revealedPlan ? layout.revealShift : 0}>
          <ActiveWheel wheel={wheel} size={layout.wheel.width} pointerSide={layout.pointerSide} />
        </SlidingFrame>
        <StagePanel wheel={wheel} layout={layout} emptyPoolMessage="Everyone has been picked" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ safeArea: { position: 'absolute' } });
