import type { ReactNode } from 'react';

import { Text } from '../../../components';
import { CAPTION_HEIGHT } from './presenterLayout';

/** A tracked uppercase line that scales with the stage. */
export function Caption({ text, scale }: { text: string; scale: number }): ReactNode {
  const size = {
    fontSize: 17 * scale,
    lineHeight: CAPTION_HEIGHT * scale,
    letterSpacing: 3 * scale,
  };
  return (
    <Text variant="overline" tone="accent" centered allowFontScaling={false} style={size}>
      {text}
    </Text>
  );
}
