import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Wheel } from '../../../domain/wheel';
import { describePool, FittedName, Readout, useSpinSegments, useSpinView } from '../../spin';
import { Caption } from './Caption';
import { CAPTION_HEIGHT, type PresenterLayout } from './presenterLayout';
import { WinnerReveal } from './WinnerReveal';

interface StagePanelProps {
  wheel: Wheel;
  layout: PresenterLayout;
  emptyPoolMessage: string;
}

/** The text that an audience reads beside the wheel. It never includes odds. */
export function StagePanel({ wheel, layout, emptyPoolMessage }: StagePanelProps): ReactNode {
  const { phase, revealedPlan, isPoolEmpty } = useSpinView(wheel);
  const segments = useSpinSegments(wheel);
  const { text, scale } = layout;
  const box = {
    width: text.width,
    height: Math.min(text.height - CAPTION_HEIGHT * scale, 132 * scale),
  };

  return (
    <>
      {/* Hidden rather than unmounted, so that the next spin need not lay out the readout again. */}
      <View
        aria-hidden={revealedPlan !== null}
        style={[styles.panel, text, revealedPlan && styles.hidden]}
      >
        <Caption text={describePool(wheel)} scale={scale} />
        <Readout segments={segments} {...box} maxFontSize={60 * scale}>
          {/* The wheel rests while its draw is committed, which is too early for this text. */}
          {phase === 'idle' && (
            <FittedName
              name={isPoolEmpty ? emptyPoolMessage : wheel.name}
              box={box}
              maxFontSize={(isPoolEmpty ? 34 : 52) * scale}
            />
          )}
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
