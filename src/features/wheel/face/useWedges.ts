import { useMemo, useState } from 'react';

import type { Segment } from '../../../domain/segments';
import { useTheme } from '../../../theme';
import type { StyleSpec } from '../styleSpecs';
import { createWedges, type Wedge } from './faceColors';

/** Returns a key that changes when the wedges move or turn grey. */
export function getLayoutKey(segments: readonly Segment[]): string {
  return segments.map(({ endAngle, eligible }) => `${endAngle}:${eligible}`).join();
}

function getDrawingKey(segments: readonly Segment[]): string {
  return getLayoutKey(segments) + segments.map(({ color }) => color).join();
}

/** Returns the same array while only names and icons change, so that typing redraws no SVG. */
export function useWedges(segments: readonly Segment[], spec: StyleSpec): readonly Wedge[] {
  const theme = useTheme();
  const [drawnSegments, setDrawnSegments] = useState(segments);
  const isCurrent = getDrawingKey(drawnSegments) === getDrawingKey(segments);
  if (!isCurrent) setDrawnSegments(segments);
  const source = isCurrent ? drawnSegments : segments;
  return useMemo(() => createWedges(source, spec, theme), [source, spec, theme]);
}
