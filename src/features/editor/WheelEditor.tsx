import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Screen, useWindowLayout } from '../../components';
import { useSettings } from '../../data';
import type { Wheel } from '../../domain/wheel';
import { createBlankDraft, createDraft } from '../../domain/wheelDraft';
import { useServices } from '../../services/Services';
import { createStylesHook, getTheme, ThemeProvider, useTheme } from '../../theme';
import { EditorForm } from './EditorForm';
import { EditorHeader } from './EditorHeader';
import { createEditorStore, type EditorStore } from './editorStore';
import { PreviewStage } from './PreviewStage';
import { useToastDismissal } from './useToastDismissal';

interface WheelEditorProps {
  /** Undefined starts a blank wheel in the default theme. */
  wheel?: Wheel;
  onBack(): void;
  onSaved(wheelId: string): void;
}

function EditorLayout(props: WheelEditorProps & { store: EditorStore }): ReactNode {
  const { store, wheel } = props;
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape, isTablet } = useWindowLayout();
  const isPreviewBeside = isLandscape || isTablet;
  return (
    // A plain background, so that the pinned tabs blend into it. The stage shows the backdrop.
    <Screen background={false} insetsBottom={false}>
      <View style={styles.header}>
        <EditorHeader {...props} />
      </View>
      <View style={styles.panes}>
        {isPreviewBeside && (
          <View style={[styles.side, { marginBottom: Math.max(insets.bottom, spacing.lg) }]}>
            <PreviewStage store={store} isLarge={isTablet} />
          </View>
        )}
        <EditorForm store={store} wheel={wheel} includesPreview={!isPreviewBeside} />
      </View>
    </Screen>
  );
}

export function WheelEditor(props: WheelEditorProps): ReactNode {
  const { crypto } = useServices();
  const { defaultTheme } = useSettings();
  const [store] = useState(() =>
    createEditorStore(
      props.wheel
        ? createDraft(props.wheel)
        : createBlankDraft(defaultTheme, getTheme(defaultTheme).palette, crypto.createId),
    ),
  );
  const themeIndex = useStore(store, ({ draft }) => draft.theme);
  useToastDismissal(store);
  return (
    <ThemeProvider themeIndex={themeIndex}>
      <EditorLayout {...props} store={store} />
    </ThemeProvider>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // Keeps the glow of Save above the opaque tab bar.
  header: { zIndex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: '44%', marginStart: spacing.lg, marginTop: spacing.sm },
}));
