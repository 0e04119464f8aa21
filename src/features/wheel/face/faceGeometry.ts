import { toRadians } from '../../../components/backdrop';
import type { Segment } from '../../../domain/segments';
import { POINTER_OVERLAP, type StyleSpec } from '../styleSpecs';
import type { RingRadii } from '../types';

const DENSE_SEGMENT_COUNT = 40;
const MIN_FONT_SIZE_POINTS = 5.5;
/** On a large wheel the minimum grows with the wheel, because it is read from further away. */
const MIN_FONT_SIZE_UNITS = 3.2;

type AngleRange = Pick<Segment, 'startAngle' | 'endAngle'>;

export function getArc({ startAngle, endAngle }: AngleRange): number {
  return endAngle - startAngle;
}

export function getMiddleAngle({ startAngle, endAngle }: AngleRange): number {
  return (startAngle + endAngle) / 2;
}

/** Fine detail is lost among this many segments, so a dense face omits it. */
export function isDense(segmentCount: number): boolean {
  return segmentCount > DENSE_SEGMENT_COUNT;
}

/** Returns the radius within which a dense wheel's colors fade toward the hub, or 0. */
export function getCenterFadeRadius(segmentCount: number, { faceRadius }: StyleSpec): number {
  return isDense(segmentCount) ? faceRadius * (0.34 + segmentCount * 0.004) : 0;
}

/** Returns the ring that is clear of the hub, the center fade and the pointer. */
export function getLabelRadii(segmentCount: number, spec: StyleSpec): RingRadii {
  return {
    innerRadius: Math.max(spec.hubRadius + 6, getCenterFadeRadius(segmentCount, spec) * 0.8),
    outerRadius: spec.faceRadius - POINTER_OVERLAP - 1.5,
  };
}

/** Returns the smallest label size in wheel units. `scale` is in points per unit. */
export function getMinFontSize(scale: number): number {
  return Math.max(MIN_FONT_SIZE_POINTS / scale, MIN_FONT_SIZE_UNITS);
}

/** Returns the width of the line between two segments, thin enough to leave a 1° segment visible. */
export function getDividerWidth(before: AngleRange, after: AngleRange): number {
  const arc = Math.min(getArc(before), getArc(after));
  if (arc < 9) return 0.15;
  return arc < 20 ? 0.4 : 0.7;
}

/** Returns the radius of the peg between two segments, reduced so that neighbors do not overlap. */
export function getPegRadius(before: AngleRange, after: AngleRange, spec: StyleSpec): number {
  const spacing = spec.faceRadius * toRadians(Math.min(getArc(before), getArc(after)));
  return Math.min(spec.pegRadius, Math.max(spacing * 0.2, 0.55));
}
