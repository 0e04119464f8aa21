import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Segment } from '../../../domain/segments';

/** Keeps the array's identity while its content is equal, so that a new plan redraws nothing. */
export function useStableSegments(segments: readonly Segment[]): readonly Segment[] {
  const [stableSegments, setStableSegments] = useState(segments);
  const isEqual =
    segments.length === stableSegments.length &&
    segments.every((segment, index) => shallow(segment, stableSegments[index]));
  if (!isEqual) setStableSegments(segments);
  return isEqual ? stableSegments : segments;
}
