import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Backdrop, type Size } from '../../../components';
import type { Wheel } from '../../../domain/wheel';
import { ActiveWheel, useSpinView } from '../../spin';
import { Confetti } from '../../wheel';
import { computePresenterLayout } from '../stage/presenterLayout';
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
  const wheelFrame = {
    ...layout.wheel,
    left: left + layout.wheel.left,
    top: top + layout.wheel.top,
  };
  const focus = {
    x: (wheelFrame.left + wheelFrame.width / 2) / display.width,
    y: (wheelFrame.top + wheelFrame.height / 2) / display.height,
  };

  return (
    <>
      <Backdrop focus={focus} />
      <View style={[styles.part, wheelFrame]}>
        <ActiveWheel wheel={wheel} size={wheelFrame.width} pointerSide={layout.pointerSide} />
      </View>
      {revealedPlan && <Confetti key={revealedPlan.drawId} />}
      <View style={[styles.part, safeArea]}>
        <StagePanel wheel={wheel} layout={layout} emptyPoolMessage="Everyone has been picked" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ part: { position: 'absolute' } });
