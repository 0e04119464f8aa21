import { useCallback, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SegmentedControl, useWindowLayout } from '../../components';
import { areOddsProtected } from '../../domain/lock';
import type { Wheel } from '../../domain/wheel';
import { createStylesHook, useTheme } from '../../theme';
import { LockBanner } from '../lock';
import type { EditorStore, EditorTab } from './editorStore';
import { LookTab } from './LookTab';
import { OptionsTab } from './options/OptionsTab';
import { PreviewStage } from './PreviewStage';
import { RulesTab } from './rules/RulesTab';

const TABS = [
  { value: 'options', label: 'Options' },
  { value: 'rules', label: 'Rules' },
  { value: 'look', label: 'Look' },
] as const;
const PREVIEW_HEIGHT_FRACTION = 0.27;
const TAB_BAR_INDEX = 1;
/** Room between the focused field and the keyboard, for the field's error. */
const KEYBOARD_GAP = 48;

interface EditorFormProps {
  store: EditorStore;
  wheel?: Wheel;
  /** The preview then scrolls with the form, which is how it gives way to the keyboard. */
  includesPreview: boolean;
}

export function EditorForm({ store, wheel, includesPreview }: EditorFormProps): ReactNode {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const { isLandscape, isShort } = useWindowLayout();
  const tab = useStore(store, (state) => state.tab);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldsRef = useRef<View>(null);

  const isReadOnly = wheel?.locked ?? false;
  // A phone in landscape has no room for pinned tabs above its keyboard.
  const pinsTabs = !(isLandscape && isShort);
  const previewHeight = includesPreview ? Math.round(windowHeight * PREVIEW_HEIGHT_FRACTION) : 0;

  // Puts `view` directly below the tabs. It is not animated, so that the keyboard's own scrolling
  // starts from the final position.
  const scrollToView = useCallback(
    (view: View) => {
      if (!fieldsRef.current) return;
      view.measureLayout(fieldsRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: previewHeight + y, animated: false }),
      );
    },
    [previewHeight],
  );

  function selectTab(nextTab: EditorTab): void {
    store.setState({ tab: nextTab });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <View style={styles.form}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={pinsTabs ? KEYBOARD_GAP : spacing.xl}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        stickyHeaderIndices={pinsTabs ? [TAB_BAR_INDEX] : []}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      >
        <View style={[styles.preview, { height: previewHeight }]}>
          {includesPreview && <PreviewStage store={store} />}
        </View>
        <View style={styles.tabBar}>
          <SegmentedControl
            kind="tabs"
            label="Editor sections"
            choices={TABS}
            value={tab}
            onChange={selectTab}
          />
        </View>
        <View ref={fieldsRef} collapsable={false} style={styles.fields}>
          {wheel?.locked && <LockBanner wheel={wheel} />}
          {tab === 'options' && (
            <OptionsTab
              store={store}
              isReadOnly={isReadOnly}
              masksOdds={wheel !== undefined && areOddsProtected(wheel)}
              scrollToView={scrollToView}
            />
          )}
          {tab === 'rules' && <RulesTab store={store} isReadOnly={isReadOnly} />}
          {tab === 'look' && <LookTab store={store} isReadOnly={isReadOnly} />}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  form: { flex: 1 },
  preview: { paddingHorizontal: spacing.lg },
  tabBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  fields: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
