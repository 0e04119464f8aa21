import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { isIconName } from '../../../components/Icon';
import { FONT_FAMILIES, getLabelColor, mixColors } from '../../../theme';
import { layerStyles } from '../SvgLayer';
import type { LabelFont, RingRadii } from '../types';
import { getMinFontSize } from './faceGeometry';
import { fitLabel } from './fitLabel';
import { LabelIcon } from './LabelIcon';

/** Widens a line's box, so that pixel rounding of the font size cannot cause an ellipsis. */
const BOX_TOLERANCE = 1.15;

interface SegmentLabelProps extends RingRadii {
  name: string;
  icon: string | null;
  fill: string;
  eligible: boolean;
  angle: number;
  arc: number;
  font: LabelFont;
  scale: number;
}

/** Native text, because SVG text has no ellipsis and breaks Arabic letter joining on Android. */
export const SegmentLabel = memo(function SegmentLabel({
  icon,
  fill,
  eligible,
  angle,
  scale,
  ...input
}: SegmentLabelProps): ReactNode {
  const hasIcon = isIconName(icon);
  const layout = fitLabel({ ...input, hasIcon, minFontSize: getMinFontSize(scale) });
  const fullColor = getLabelColor(fill);
  const color = eligible ? fullColor : mixColors(fullColor, fill, 0.2);
  const { text } = layout;

  return (
    <>
      {text?.lines.map((line, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          selectable={false}
          style={[
            layerStyles.centered,
            styles[input.font],
            {
              color,
              fontSize: text.fontSize * scale,
              width: line.width * scale * (line.isTruncated ? 1 : BOX_TOLERANCE),
              transform: [
                { rotate: `${angle - 90}deg` },
                { translateX: line.centerRadius * scale },
                { translateY: line.offset * scale },
              ],
            },
          ]}
        >
          {line.text}
        </Text>
      ))}
      {hasIcon && layout.icon && (
        <LabelIcon name={icon} color={color} angle={angle} scale={scale} {...layout.icon} />
      )}
    </>
  );
});

const lineStyle = { textAlign: 'center', includeFontPadding: false } as const;

const styles = StyleSheet.create({
  sans: { ...lineStyle, fontFamily: FONT_FAMILIES.semiBold },
  serif: { ...lineStyle, fontFamily: FONT_FAMILIES.serif },
});
