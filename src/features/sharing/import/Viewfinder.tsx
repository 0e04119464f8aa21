import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BrandMark, COMPACT_FONT_SCALE, Icon, Text, type IconName } from '../../../components';
import { useServices } from '../../../services/Services';
import { createStylesHook, useTheme } from '../../../theme';
import type { CameraStatus, ImportSession } from './importSession';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
const CORNER_INSET = 18;
const CORNER_WIDTH = 3;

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
      {CORNERS.map((corner) => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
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
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    margin: CORNER_INSET,
    borderColor: colors.accent,
  },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radius.md,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderTopRightRadius: radius.md,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderBottomLeftRadius: radius.md,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderBottomRightRadius: radius.md,
  },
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
