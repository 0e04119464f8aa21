import type { ReactNode } from 'react';

import { Text } from '../../../components';

/** A tracked uppercase line that scales with the stage. */
export function Caption({ text, scale }: { text: string; scale: number }): ReactNode {
  const size = { fontSize: 17 * scale, lineHeight: 26 * scale, letterSpacing: 3 * scale };
  return (
    <Text variant="overline" tone="accent" centered allowFontScaling={false} style={size}>
      {text}
    </Text>
  );
}
