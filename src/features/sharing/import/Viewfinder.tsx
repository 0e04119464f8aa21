import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BrandMark, COMPACT_FONT_SCALE, Icon, Text, type IconName } from '../../../components';
import { useServices } from '../../../services/Services';
import { createStylesHook, useTheme } from '../../../theme';
import type { CameraStatus, ImportSession } from './importSession';

const CORNERS_PATH =
  'M7 19V13Q7 7 13 7H19M81 7H87Q93 7 93 13V19M93 81V87Q93 93 87 93H81M19 93H13Q7 93 7 87V81';

interface PlaceholderContent {
  /** The default is the brand mark. */
  icon?: IconName;
  title: string;
  hint: string;
}

const NO_ACCESS: PlaceholderContent = {
  icon: 'camera-off-outline',
  title: 'No camera access',
  hint: 'Pick an image or paste the code.',
};

const PLACEHOLDERS: Record<Exclude<CameraStatus, 'on'>, PlaceholderContent> = {
  off: { title: 'Add a shared wheel', hint: 'QR codes work without internet.' },
  denied: NO_ACCESS,
  blocked: NO_ACCESS,
  failed: { ...NO_ACCESS, title: "The camera won't start" },
};

function Placeholder({
  status,
  size,
}: {
  status: keyof typeof PLACEHOLDERS;
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, title, hint } = PLACEHOLDERS[status];
  return (
    <View aria-live="polite" style={styles.placeholder}>
      {icon ? (
        <Icon name={icon} size={size * 0.2} color={colors.textMuted} />
      ) : (
        <BrandMark size={size * 0.32} />
      )}
      <View style={styles.texts}>
        <Text variant="heading" centered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" centered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

/** The camera's picture, or the reason that there is none. */
export function Viewfinder({ session, size }: { session: ImportSession; size: number }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { ScannerView } = useServices().qrScanner;
  const isFocused = useIsFocused();
  const { camera, isFetching, handleScan, stopCamera } = session;
  return (
    <View style={[styles.frame, { minWidth: size, height: size }]}>
      {camera === 'on' && isFocused && (
        <ScannerView
          onScan={handleScan}
          onError={() => stopCamera('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View aria-hidden style={styles.corners}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={400 / size}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {isFetching && (
        <View aria-live="polite" style={styles.placeholder}>
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <Text variant="heading" centered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Getting the wheel…
          </Text>
        </View>
      )}
      {!isFetching && camera !== 'on' && <Placeholder status={camera} size={size} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing, shadow }) => ({
  frame: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  corners: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // Out of flow, so that long text cannot widen the frame.
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  texts: { gap: spacing.xxs },
}));
