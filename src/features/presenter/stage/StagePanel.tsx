import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Wheel } from '../../../domain/wheel';
import { describePool, FittedName, Readout, useSpinView } from '../../spin';
import { Caption } from './Caption';
import type { PresenterLayout } from './presenterLayout';
import { WinnerReveal } from './WinnerReveal';

interface StagePanelProps {
  wheel: Wheel;
  layout: PresenterLayout;
  emptyPoolMessage: string;
}

/** The text that an audience reads beside the wheel. It never includes odds. */
export function StagePanel({ wheel, layout, emptyPoolMessage }: StagePanelProps): ReactNode {
  const { segments, revealedPlan, isPoolEmpty } = useSpinView(wheel);
  const { caption, headline, scale } = layout;
  const box = { width: headline.width, height: Math.min(headline.height, 132 * scale) };
  const frame = { ...caption, height: caption.height + headline.height };

  return (
    <>
      {/* Hidden rather than unmounted, so that the next spin need not lay out the readout again. */}
      <View
        aria-hidden={revealedPlan !== null}
        style={[styles.panel, frame, revealedPlan && styles.hidden]}
      >
        <Caption text={describePool(wheel)} scale={scale} />
        <Readout segments={segments} {...box} maxFontSize={60 * scale}>
          <FittedName
            name={isPoolEmpty ? emptyPoolMessage : wheel.name}
            box={box}
            maxFontSize={(isPoolEmpty ? 34 : 52) * scale}
          />
        </Readout>
      </View>
      {revealedPlan && <WinnerReveal name={revealedPlan.winner.name} layout={layout} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', justifyContent: 'center', pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
