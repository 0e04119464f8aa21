import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, TabHeader, useWindowLayout } from '../../components';
import { createStylesHook } from '../../theme';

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

export function NewWheelFooter({ onNew }: Pick<LibraryHeaderProps, 'onNew'>): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  if (useIsWide()) return null;
  return (
    <View style={styles.footer}>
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
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
