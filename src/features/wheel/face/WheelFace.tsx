import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Segment } from '../../../domain/segments';
import type { StyleSpec } from '../styleSpecs';
import { layerStyles, SvgLayer } from '../SvgLayer';
import { useWedges } from './useWedges';
import type { Wedge } from './faceColors';
import { getArc, getLabelRadii, getMiddleAngle, isDense } from './faceGeometry';
import { PaperWear } from './PaperWear';
import { Pegs } from './Pegs';
import { SegmentLabel } from './SegmentLabel';
import { RIM_UNDERLAP, Wedges } from './Wedges';

interface FaceDrawingProps {
  wedges: readonly Wedge[];
  spec: StyleSpec;
  scale: number;
}

const FaceDrawing = memo(function FaceDrawing({
  wedges,
  spec,
  scale,
}: FaceDrawingProps): ReactNode {
  return (
    <SvgLayer scale={scale} extent={spec.faceRadius + RIM_UNDERLAP}>
      <Wedges wedges={wedges} spec={spec} />
      {spec.isPainted && !isDense(wedges.length) && <PaperWear radius={spec.faceRadius} />}
      {wedges.length > 1 && <Pegs wedges={wedges} spec={spec} />}
    </SvgLayer>
  );
});

interface WheelFaceProps {
  segments: readonly Segment[];
  spec: StyleSpec;
  scale: number;
}

/** The wedges and labels. The phone caches them as one texture, which the parent rotates. */
export const WheelFace = memo(function WheelFace({
  segments,
  spec,
  scale,
}: WheelFaceProps): ReactNode {
  const wedges = useWedges(segments, spec);
  const labelRadii = getLabelRadii(segments.length, spec);
  return (
    <View
      collapsable={false}
      renderToHardwareTextureAndroid
      shouldRasterizeIOS
      style={layerStyles.stack}
    >
      <FaceDrawing wedges={wedges} spec={spec} scale={scale} />
      {segments.map((segment, index) => (
        <SegmentLabel
          key={segment.optionId}
          name={segment.name}
          icon={segment.icon}
          eligible={segment.eligible}
          fill={wedges[index]?.fill ?? segment.color}
          angle={getMiddleAngle(segment)}
          arc={getArc(segment)}
          font={spec.labelFont}
          scale={scale}
          {...labelRadii}
        />
      ))}
    </View>
  );
});
