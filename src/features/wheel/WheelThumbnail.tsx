import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { createSectorPath } from '../../components/backdrop';
import type { Segment } from '../../domain/segments';
import type { WheelStyle } from '../../domain/wheelContent';
import { useTheme } from '../../theme';

interface WheelThumbnailProps {
  size: number;
  segments: readonly Segment[];
  wheelStyle: WheelStyle;
  showsIcons?: boolean;
}

export function WheelThumbnail({ size, segments }: WheelThumbnailProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={94} fill={colors.rimDark} />
      {segments.map(({ optionId, startAngle, endAngle, eligible, color }) => (
        <Path
          key={optionId}
          d={createSectorPath(87, startAngle, endAngle)}
          fill={eligible ? color : colors.border}
        />
      ))}
      <Circle r={13} fill={colors.rimLight} />
    </Svg>
  );
}
