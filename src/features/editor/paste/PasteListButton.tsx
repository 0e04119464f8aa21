import { getStringAsync } from 'expo-clipboard';
import { useRef, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { BottomSheet, Button, useConfirm } from '../../../components';
import type { OptionFields } from '../../../domain/draftOptions';
import type { EditorStore } from '../editorStore';
import type { PasteMode } from '../options/useOptionCommands';
import { PasteForm } from './PasteForm';

interface PasteListButtonProps {
  store: EditorStore;
  onPaste(entries: readonly OptionFields[], mode: PasteMode): void;
  style: StyleProp<ViewStyle>;
}

/** Opens the Paste list sheet with the clipboard's text already in it. */
export function PasteListButton({ store, onPaste, style }: PasteListButtonProps): ReactNode {
  const confirm = useConfirm();
  const [isVisible, setIsVisible] = useState(false);
  // `openCount` is the form's key, so that each opening starts a new form.
  const [source, setSource] = useState({ openCount: 0, text: '' });
  const hasTypedTextRef = useRef(false);

  async function openSheet(): Promise<void> {
    // An unreadable clipboard opens an empty field, where the system's Paste still works.
    const text = await getStringAsync().catch(() => '');
    hasTypedTextRef.current = false;
    setSource(({ openCount }) => ({ openCount: openCount + 1, text }));
    setIsVisible(true);
  }

  async function closeSheet(): Promise<void> {
    const canClose =
      !hasTypedTextRef.current ||
      (await confirm({
        title: 'Discard this list?',
        message: "What you typed hasn't been added to the wheel.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) setIsVisible(false);
  }

  return (
    <>
      <Button
        size="small"
        icon="clipboard-text-outline"
        label="Paste list"
        onPress={openSheet}
        style={style}
      />
      <BottomSheet visible={isVisible} title="Paste list" scrolls={false} onClose={closeSheet}>
        <PasteForm
          key={source.openCount}
          store={store}
          initialText={source.text}
          onTextChange={(text) => {
            hasTypedTextRef.current = text.trim() !== '';
          }}
          onSubmit={(entries, mode) => {
            setIsVisible(false);
            onPaste(entries, mode);
          }}
        />
      </BottomSheet>
    </>
  );
}
