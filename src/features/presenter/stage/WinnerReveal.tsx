import type { ReactNode } from 'react';

import { createStylesHook } from '../../../theme';
import { Entrance, FittedName } from '../../spin';
import { Caption } from './Caption';
import { CAPTION_HEIGHT, type PresenterLayout } from './presenterLayout';

const CAPTION_SCALE = 1.25;

interface WinnerRevealProps {
  name: string;
  layout: PresenterLayout;
}

/** The result, drawn over the stage as large as its frame allows. */
export function WinnerReveal({ name, layout: { reveal, scale } }: WinnerRevealProps): ReactNode {
  const styles = useStyles();
  const captionScale = scale * CAPTION_SCALE;
  const box = { width: reveal.width, height: reveal.height - CAPTION_HEIGHT * captionScale };
  return (
    <Entrance style={[styles.reveal, reveal]}>
      <Caption text="Winner" scale={captionScale} />
      <FittedName
        testID="winner-name"
        role="heading"
        name={name}
        box={box}
        maxFontSize={box.height}
        style={styles.name}
      />
    </Entrance>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  reveal: { position: 'absolute', justifyContent: 'center', pointerEvents: 'none' },
  // A halo separates the letters from the confetti behind them. iOS draws none without an offset.
  name: {
    textShadowColor: colors.background,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 10,
  },
}));
