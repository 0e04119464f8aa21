import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

interface BrandMarkProps {
  size: number;
}

/** The Spinlight logo. It is decorative, and keeps its own colors in every theme. */
export function BrandMark({ size }: BrandMarkProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={42} fill="#5B3FD9" stroke="#F0CB72" strokeWidth={8} />
      <Path d="M0 0L-19 -33A38 38 0 0 1 19 -33Z" fill="#FBE7A8" />
      <Circle r={8} fill="#F0CB72" />
    </Svg>
  );
}
