import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { G } from 'react-native-svg';

import { isIconName } from '../../components/Icon';
import { getInitialRotation, type Segment } from '../../domain/segments';
import type { WheelStyle } from '../../domain/wheelContent';
import { getLabelColor, useTheme } from '../../theme';
import { FaceShading } from './body/FaceShading';
import { MiniatureContext } from './body/MiniatureContext';
import { BODY_EXTENT, SVG_BODIES } from './body/svgBodies';
import { createWedges } from './face/faceColors';
import { getArc, getLabelRadii, getMiddleAngle, getMinFontSize } from './face/faceGeometry';
import { fitIcon } from './face/fitLabel';
import { LabelIcon } from './face/LabelIcon';
import { Wedges } from './face/Wedges';
import { Blade, Bracket, PIVOT_RADIUS } from './pointer/pointerParts';
import { getScale, STYLE_SPECS } from './styleSpecs';
import { layerStyles, SvgLayer } from './SvgLayer';

/** Icons stand alone in a thumbnail, so they are larger than beside a label. */
const MAX_ICON_SIZE = 22;
/** In points. */
const MAX_MINIATURE_SIZE = 100;

interface WheelThumbnailProps {
  size: number;
  segments: readonly Segment[];
  wheelStyle: WheelStyle;
  showsIcons?: boolean;
}

/** A still picture of a wheel in one SVG, without labels, for lists and choice cards. */
export const WheelThumbnail = memo(function WheelThumbnail({
  size,
  segments,
  wheelStyle,
  showsIcons = false,
}: WheelThumbnailProps): ReactNode {
  const spec = STYLE_SPECS[wheelStyle];
  const Body = SVG_BODIES[wheelStyle];
  const scale = getScale(size);
  const isMiniature = size <= MAX_MINIATURE_SIZE;
  const wedges = createWedges(segments, spec, useTheme());
  const rotation = getInitialRotation(segments);
  const { outerRadius } = getLabelRadii(segments.length, spec);

  const icons = wedges.map((wedge, index) => {
    const name = segments[index]?.icon ?? null;
    if (!showsIcons || !isIconName(name)) return null;
    const layout = fitIcon({
      arc: getArc(wedge),
      outerRadius,
      minSize: getMinFontSize(scale),
      maxSize: MAX_ICON_SIZE,
    });
    return (
      layout && (
        <LabelIcon
          key={index}
          name={name}
          color={getLabelColor(wedge.fill)}
          angle={getMiddleAngle(wedge) + rotation}
          scale={scale}
          {...layout}
        />
      )
    );
  });

  return (
    <View aria-hidden style={[layerStyles.root, { width: size, height: size }]}>
      {size > 0 && (
        <View style={[layerStyles.stack, { transform: [{ scaleY: spec.verticalScale }] }]}>
          <SvgLayer scale={scale} extent={BODY_EXTENT}>
            <G transform={`rotate(${rotation})`}>
              <Wedges wedges={wedges} spec={spec} />
            </G>
            {!isMiniature && <FaceShading spec={spec} />}
            <MiniatureContext value={isMiniature}>
              <Body />
            </MiniatureContext>
            <G transform={`translate(0 ${-PIVOT_RADIUS})`}>
              <Blade spec={spec} />
              {!isMiniature && <Bracket spec={spec} />}
            </G>
          </SvgLayer>
          {icons}
        </View>
      )}
    </View>
  );
});
