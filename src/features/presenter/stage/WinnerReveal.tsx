import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance, FittedName } from '../../spin';
import { Caption } from './Caption';
import type { PresenterLayout } from './presenterLayout';

interface WinnerRevealProps {
  name: string;
  layout: PresenterLayout;
}

/** The result, drawn over the stage as large as the panel allows. */
export function WinnerReveal({ name, layout }: WinnerRevealProps): ReactNode {
  const { caption, headline, scale } = layout;
  return (
    <Entrance style={[styles.reveal, caption, { height: caption.height + headline.height }]}>
      <Caption text="Winner" scale={scale} />
      <FittedName
        testID="winner-name"
        role="heading"
        name={name}
        box={headline}
        maxFontSize={headline.height}
      />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  reveal: { position: 'absolute', justifyContent: 'center', pointerEvents: 'none' },
});
