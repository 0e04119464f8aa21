import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Backdrop, useElementSize } from '../../components';
import type { Segment } from '../../domain/segments';
import type { WheelStyle } from '../../domain/wheelContent';
import { ThemeProvider } from '../../theme';
import { WheelThumbnail } from '../wheel';

const WHEEL_FRACTION = 0.84;
const CENTER = { x: 0.5, y: 0.5 };

interface WheelTileProps {
  themeIndex: number;
  segments: readonly Segment[];
  wheelStyle: WheelStyle;
  showsIcons?: boolean;
}

/** Fills its parent with a picture of a wheel on its theme's backdrop. */
export function WheelTile({ themeIndex, ...thumbnail }: WheelTileProps): ReactNode {
  const [size, handleLayout] = useElementSize();
  return (
    <ThemeProvider themeIndex={themeIndex}>
      <View aria-hidden onLayout={handleLayout} style={styles.tile}>
        <Backdrop focus={CENTER} />
        {size && (
          <WheelThumbnail
            size={Math.min(size.width, size.height) * WHEEL_FRACTION}
            {...thumbnail}
          />
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  tile: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
