import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BottomSheet, SegmentedControl, useWindowLayout } from '../../../components';
import type { DraftOption } from '../../../domain/wheelDraft';
import { createStylesHook } from '../../../theme';
import { useDraftOption, type EditorStore } from '../editorStore';
import { ColorPicker } from './ColorPicker';
import { IconPicker } from './IconPicker';

const TABS = [
  { value: 'color', label: 'Color' },
  { value: 'icon', label: 'Icon' },
] as const;
type AppearanceTab = (typeof TABS)[number]['value'];

interface AppearanceSheetProps {
  store: EditorStore;
  optionId: string;
  visible: boolean;
  onClose(): void;
}

function AppearancePicker({ store, optionId, onClose }: AppearanceSheetProps): ReactNode {
  const styles = useStyles();
  const option = useDraftOption(store, optionId);
  const [tab, setTab] = useState<AppearanceTab>('color');
  const { isShort } = useWindowLayout();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (!option) return null;

  function applyAndClose(changes: Partial<DraftOption>): void {
    store.updateOption(optionId, changes);
    onClose();
  }

  return (
    <View style={styles.picker}>
      {!(isShort && isKeyboardVisible) && (
        <View style={styles.tabs}>
          <SegmentedControl<AppearanceTab>
            kind="tabs"
            label="Color or icon"
            choices={TABS}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {tab === 'color' ? (
        <ColorPicker
          color={option.color}
          onChange={(color) => store.updateOption(optionId, { color }, 'keystroke')}
          onSelect={(color) => applyAndClose({ color })}
        />
      ) : (
        <IconPicker
          icon={option.icon}
          color={option.color}
          onSelect={(icon) => applyAndClose({ icon })}
        />
      )}
    </View>
  );
}

export function AppearanceSheet(props: AppearanceSheetProps): ReactNode {
  const { store, optionId, visible, onClose } = props;
  const name = useDraftOption(store, optionId)?.name.trim();
  return (
    <BottomSheet
      visible={visible}
      title={name || 'Color and icon'}
      scrolls={false}
      onClose={onClose}
    >
      <AppearancePicker key={optionId} {...props} />
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // A fixed height keeps the tabs and the field still while the choices change.
  picker: { height: 560, flexShrink: 1 },
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
