import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Backdrop, Button, IconButton, Text, useElementSize } from '../../components';
import { createStylesHook, useTheme } from '../../theme';
import { useTestSpin, type TestSpin } from '../spin';
import { WHEEL_STYLE_NAMES, WheelView } from '../wheel';
import type { DraftPreview } from './draftPreview';
import type { EditorStore } from './editorStore';

const CENTER = { x: 0.5, y: 0.5 };
/** The height that a large stage keeps for its caption and button. */
const CAPTION_HEIGHT = 190;

interface StageProps {
  preview: DraftPreview;
  spin: TestSpin;
  /** Shown below the wheel. */
  caption?: ReactNode;
}

/** Fills its parent with the wheel on its theme's backdrop. */
export function Stage({ preview, spin, caption }: StageProps): ReactNode {
  const { spacing } = useTheme();
  const styles = useStyles();
  const [size, handleLayout] = useElementSize();
  const wheelSize =
    size && Math.min(size.width, size.height - (caption ? CAPTION_HEIGHT : 0)) - spacing.lg;
  return (
    <View onLayout={handleLayout} style={styles.stage}>
      <Backdrop focus={CENTER} />
      {wheelSize !== null && wheelSize > 0 && (
        <WheelView
          size={wheelSize}
          wheelStyle={preview.style}
          segments={spin.segments}
          rotation={spin.rotation}
          phase={spin.phase}
          winnerIndex={spin.winnerIndex}
        />
      )}
      {caption}
    </View>
  );
}

interface PreviewStageProps {
  store: EditorStore;
  isLarge?: boolean;
}

export function PreviewStage({ store, isLarge = false }: PreviewStageProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const preview = useStore(store, (state) => state.preview);
  const spin = useTestSpin(preview);
  const buttonProps = {
    label: 'Test spin',
    icon: 'play',
    disabled: !spin.canSpin,
    onPress: spin.start,
  } as const;

  const caption = (
    <View style={styles.caption}>
      <Text variant="overline" tone="muted" centered>
        {theme.name} · {WHEEL_STYLE_NAMES[preview.style]}
      </Text>
      <Button {...buttonProps} />
    </View>
  );
  return (
    <View style={styles.container}>
      <Stage preview={preview} spin={spin} caption={isLarge && caption} />
      {!isLarge && <IconButton {...buttonProps} tone="accent" style={styles.cornerButton} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  container: { flex: 1 },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  caption: { alignItems: 'center', gap: spacing.lg },
  cornerButton: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
}));
