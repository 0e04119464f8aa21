import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  createCirclePath,
  createSectorPath,
  createSparklePath,
  distributeAngles,
  getPolarPoint,
} from './backdrop/paths';

// The shapes and colors follow assets/brand/wheel.svg, the source of the app icon.
const INK_COLOR = '#140F33';
const LIGHT_COLOR = '#FFFDF4';
const FACE_RADIUS = 300;
const SEGMENT_COLORS = [
  '#E0357A',
  '#5B3FD9',
  '#22B8B0',
  '#2548B8',
  '#FF8A3D',
  '#8A2FB0',
  '#2F6FE4',
];

const SEGMENTS = SEGMENT_COLORS.map((color, index) => ({
  color,
  path: createSectorPath(FACE_RADIUS, 22.5 + index * 45, 67.5 + index * 45),
}));
const WINNER_PATH = createSectorPath(FACE_RADIUS, -22.5, 22.5);
const BULBS_PATH = distributeAngles(8, 22.5)
  .map((angle) => createCirclePath(15, getPolarPoint(339, angle)))
  .join('');
const SPARKLE_PATH = createSparklePath(46);
const POINTER_PATH =
  'M-34 -412H34Q66 -412 53 -382L14 -268Q0 -236 -14 -268L-53 -382Q-66 -412 -34 -412Z';

interface BrandMarkProps {
  size: number;
}

/** The Spinlight logo. It is decorative, and keeps its own colors in every theme. */
export function BrandMark({ size }: BrandMarkProps): ReactNode {
  const goldId = useId();
  const winnerId = useId();
  const shadeId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-400 -428 800 800">
      <Defs>
        <LinearGradient id={goldId} x2={0} y2={1}>
          <Stop offset={0} stopColor="#FFE9A0" />
          <Stop offset={0.45} stopColor="#F2BF55" />
          <Stop offset={1} stopColor="#B0701A" />
        </LinearGradient>
        <LinearGradient id={winnerId} x2={0} y2={1}>
          <Stop offset={0} stopColor="#FFFBEA" />
          <Stop offset={1} stopColor="#FFD25E" />
        </LinearGradient>
        <LinearGradient id={shadeId} x2={0} y2={1}>
          <Stop offset={0.3} stopColor="#2A0B5A" stopOpacity={0} />
          <Stop offset={1} stopColor="#2A0B5A" stopOpacity={0.32} />
        </LinearGradient>
      </Defs>
      <Circle r={366} fill={`url(#${goldId})`} />
      <Circle r={312} fill={INK_COLOR} />
      {SEGMENTS.map(({ color, path }) => (
        <Path key={color} d={path} fill={color} />
      ))}
      <Circle r={FACE_RADIUS} fill={`url(#${shadeId})`} />
      <Path d={WINNER_PATH} fill={`url(#${winnerId})`} />
      <Path d={BULBS_PATH} fill={LIGHT_COLOR} />
      <Circle r={84} fill={`url(#${goldId})`} />
      <Circle r={62} fill={INK_COLOR} />
      <Path d={SPARKLE_PATH} fill="#FFF3C4" />
      <Path d={POINTER_PATH} stroke={INK_COLOR} strokeWidth={22} />
      <Path d={POINTER_PATH} fill={LIGHT_COLOR} />
    </Svg>
  );
}
