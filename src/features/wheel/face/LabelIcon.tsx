import type { ReactNode } from 'react';

import { Icon, type IconName } from '../../../components/Icon';
import { layerStyles } from '../SvgLayer';

interface LabelIconProps {
  name: IconName;
  color: string;
  angle: number;
  /** In wheel units. */
  size: number;
  centerRadius: number;
  scale: number;
}

/** An icon whose top faces the rim. */
export function LabelIcon({
  name,
  color,
  angle,
  size,
  centerRadius,
  scale,
}: LabelIconProps): ReactNode {
  const transform = [{ rotate: `${angle}deg` }, { translateY: -centerRadius * scale }];
  return (
    <Icon
      name={name}
      size={size * scale}
      color={color}
      style={[layerStyles.centered, { transform }]}
    />
  );
}
