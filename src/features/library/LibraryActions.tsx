import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, TabHeader, useWindowLayout } from '../../components';
import { applyAlpha, createStylesHook, useTheme } from '../../theme';

/** New wheel sits under the thumb on an upright phone, and in the header on a wide screen. */
function useIsWide(): boolean {
  const { isLandscape, isTablet } = useWindowLayout();
  return isLandscape || isTablet;
}

interface LibraryHeaderProps {
  onImport(): void;
  onNew(): void;
}

export function LibraryHeader({ onImport, onNew }: LibraryHeaderProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <TabHeader
      title="Wheels"
      action={
        <View style={styles.actions}>
          <Button size="small" icon="qrcode-scan" label="Import" onPress={onImport} />
          {isWide && (
            <Button size="small" variant="primary" icon="plus" label="New wheel" onPress={onNew} />
          )}
        </View>
      }
    />
  );
}

interface NewWheelFooterProps {
  /** Fades out the list that scrolls above the button. */
  hasFade: boolean;
  onNew(): void;
}

export function NewWheelFooter({ hasFade, onNew }: NewWheelFooterProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  if (useIsWide()) return null;
  return (
    <View style={styles.footer}>
      {hasFade && (
        <LinearGradient
          colors={[applyAlpha(colors.background, 0), colors.background]}
          locations={[0, 0.3]}
          style={styles.fade}
        />
      )}
      <Button
        size={isShort ? 'medium' : 'large'}
        variant="primary"
        icon="plus"
        label="New wheel"
        onPress={onNew}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  fade: { ...StyleSheet.absoluteFill, top: -spacing.xxl, pointerEvents: 'none' },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
