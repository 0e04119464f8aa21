import { memo, useEffect, useRef, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text, TSpan } from 'react-native-svg';

import { BrandMark } from '../../../components';
import { FONT_FAMILIES, useTheme } from '../../../theme';
import { computePosterLayout, fitCaption } from './posterLayout';
import { measureModules, QR_BACKGROUND, QR_LEVEL } from './qrGeometry';

/** Both native modules drop the callback of a capture that they cannot make. */
const CAPTURE_TIMEOUT_MS = 20_000;

interface QrPosterProps {
  wheelName: string;
  qrTexts: readonly string[];
  onCapture(pngBase64: string): void;
  onError(error: Error): void;
}

/** Draws the shared image out of sight, and captures it once it is mounted. */
export const QrPoster = memo(function QrPoster({
  wheelName,
  qrTexts,
  onCapture,
  onError,
}: QrPosterProps): ReactNode {
  const { colors } = useTheme();
  const svgRef = useRef<Svg>(null);
  const { width, height, unit, margin, cardSize, labelHeight, cards, captionY } =
    computePosterLayout(qrTexts.length);
  const pixelRatio = PixelRatio.get();
  const viewSize = { width: width / pixelRatio, height: height / pixelRatio };
  const textX = margin + 14 * unit;
  const textWidth = width - margin - textX;
  const caption = fitCaption(wheelName, textWidth, { min: 3 * unit, max: 5.4 * unit });

  useEffect(() => {
    // iOS takes the size of the capture in points, and Android in pixels.
    const scale = Platform.OS === 'ios' ? pixelRatio : 1;
    const captureSize = { width: Math.floor(width / scale), height: Math.floor(height / scale) };
    const frame = requestAnimationFrame(() => svgRef.current?.toDataURL(onCapture, captureSize));
    const timer = setTimeout(
      () => onError(new Error(`Svg.toDataURL did not call back within ${CAPTURE_TIMEOUT_MS} ms`)),
      CAPTURE_TIMEOUT_MS,
    );
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [onCapture, onError, width, height, pixelRatio]);

  return (
    <View aria-hidden style={styles.clip}>
      <View style={viewSize}>
        <Svg ref={svgRef} {...viewSize} viewBox={`0 0 ${width} ${height}`}>
          <Rect width={width} height={height} fill={colors.background} />
          {cards.map(({ x, y }, index) => {
            const text = qrTexts[index] ?? '';
            const { moduleCount, moduleSize } = measureModules(text, cardSize);
            // Whole pixels keep the edges of the modules sharp.
            const symbolSize = moduleCount * Math.floor(moduleSize);
            const inset = Math.round((cardSize - symbolSize) / 2);
            return (
              <G key={text} transform={`translate(${x} ${y})`}>
                <Rect width={cardSize} height={cardSize} rx={cardSize / 24} fill={QR_BACKGROUND} />
                <G transform={`translate(${inset} ${inset})`}>
                  <QRCode
                    value={text}
                    size={symbolSize}
                    ecl={QR_LEVEL}
                    backgroundColor={QR_BACKGROUND}
                  />
                </G>
                {labelHeight > 0 && (
                  <Text
                    x={cardSize / 2}
                    y={cardSize + 0.85 * labelHeight}
                    textAnchor="middle"
                    fill={colors.text}
                    fontFamily={`${FONT_FAMILIES.semiBold}, sans-serif`}
                    fontSize={0.75 * labelHeight}
                  >
                    {`${index + 1} of ${cards.length}`}
                  </Text>
                )}
              </G>
            );
          })}
          <G transform={`translate(${margin} ${captionY + 5 * unit})`}>
            <BrandMark size={Math.round(12 * unit)} />
          </G>
          <Text
            x={textX}
            y={captionY + 10.5 * unit}
            fill={colors.text}
            fontFamily={`${FONT_FAMILIES.bold}, sans-serif`}
            fontSize={caption.fontSize}
          >
            {/* With inlineSize the system lays the text out, which joins Arabic letters. */}
            <TSpan inlineSize={textWidth}>{caption.text}</TSpan>
          </Text>
          <Text
            x={textX}
            y={captionY + 15.5 * unit}
            fill={colors.accent}
            fontFamily={`${FONT_FAMILIES.semiBold}, sans-serif`}
            fontSize={3 * unit}
          >
            {qrTexts.length === 1
              ? 'Scan to add this wheel to Spinlight'
              : `Scan all ${qrTexts.length} codes to add this wheel to Spinlight`}
          </Text>
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Android captures an Svg only after it has been drawn, so it must stay inside the window.
  clip: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0.01,
    pointerEvents: 'none',
  },
});
