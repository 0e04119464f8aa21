// Builders of SVG path data. Angles are in degrees, clockwise from the top. Joining the data of many
// shapes draws them as one native view.

export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export function toRadians(angle: number): number {
  return (angle * Math.PI) / 180;
}

export function getPolarPoint(radius: number, angle: number, center: Point = ORIGIN): Point {
  return {
    x: center.x + radius * Math.sin(toRadians(angle)),
    y: center.y - radius * Math.cos(toRadians(angle)),
  };
}

/** Returns `count` evenly spaced angles that start at `startAngle`. */
export function distributeAngles(count: number, startAngle = 0): number[] {
  return Array.from({ length: count }, (_, index) => startAngle + (index * 360) / count);
}

/** Returns a repeatable value from 0 (inclusive) to 1 (exclusive) for scattering decorations. */
export function getNoise(index: number, channel: number): number {
  const value = Math.sin(index * 127.1 + channel * 311.7 + 1) * 43758.5453;
  return value - Math.floor(value);
}

function formatNumber(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPoint({ x, y }: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

function formatArc(radius: number, end: Point): string {
  const length = formatNumber(radius);
  return `A${length} ${length} 0 0 1 ${formatPoint(end)}`;
}

export function createLinePath(...points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createPolygonPath(...points: Point[]): string {
  return `${createLinePath(...points)}Z`;
}

/**
 * A clockwise arc of up to 360°. It is drawn in steps of at most 90°: an SVG arc whose ends coincide
 * is empty, and rounding the ends of a 180° arc displaces its center.
 */
export function createArcPath(
  radius: number,
  startAngle: number,
  endAngle: number,
  center: Point = ORIGIN,
): string {
  const stepCount = Math.ceil((endAngle - startAngle) / 90);
  const steps = Array.from({ length: stepCount }, (_, index) => {
    const angle = startAngle + ((endAngle - startAngle) * (index + 1)) / stepCount;
    return formatArc(radius, getPolarPoint(radius, angle, center));
  });
  return createLinePath(getPolarPoint(radius, startAngle, center)) + steps.join('');
}

export function createCirclePath(radius: number, center: Point = ORIGIN): string {
  return `${createArcPath(radius, 0, 360, center)}Z`;
}

/** A sector around the origin. At 360° it is a disc without a seam. */
export function createSectorPath(radius: number, startAngle: number, endAngle: number): string {
  const arc = createArcPath(radius, startAngle, endAngle);
  return endAngle - startAngle >= 360 ? `${arc}Z` : `${arc}L0 0Z`;
}

export function createRadialLinePath(
  innerRadius: number,
  outerRadius: number,
  angle: number,
): string {
  return createLinePath(getPolarPoint(innerRadius, angle), getPolarPoint(outerRadius, angle));
}

export function createStarPath(
  pointCount: number,
  outerRadius: number,
  innerRadius: number,
  center: Point = ORIGIN,
): string {
  return createPolygonPath(
    ...distributeAngles(pointCount * 2).map((angle, index) =>
      getPolarPoint(index % 2 === 0 ? outerRadius : innerRadius, angle, center),
    ),
  );
}

/** A four-pointed star with concave sides. */
export function createSparklePath(radius: number, center: Point = ORIGIN): string {
  const curves = distributeAngles(4, 90).map((angle) => {
    const control = getPolarPoint(radius * 0.18, angle - 45, center);
    return `Q${formatPoint(control)} ${formatPoint(getPolarPoint(radius, angle, center))}`;
  });
  return `${createLinePath(getPolarPoint(radius, 0, center))}${curves.join('')}Z`;
}
