import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { TextField } from '../../../components';
import { isBlank } from '../../../domain/text';
import { getWheelNameError } from '../../../domain/wheelDraft';
import type { EditorStore } from '../editorStore';
import { useFieldRequest } from '../useFieldRequest';

interface WheelNameFieldProps {
  store: EditorStore;
  isReadOnly: boolean;
  scrollToView(view: View): void;
}

export function WheelNameField({
  store,
  isReadOnly,
  scrollToView,
}: WheelNameFieldProps): ReactNode {
  const name = useStore(store, ({ draft }) => draft.name);
  const showsAllErrors = useStore(store, (state) => state.showsAllErrors);
  const viewRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useFieldRequest(
    store,
    ({ field }) => field === 'wheelName',
    () => {
      if (viewRef.current) scrollToView(viewRef.current);
      inputRef.current?.focus();
    },
  );

  return (
    <View ref={viewRef} collapsable={false}>
      <TextField
        ref={inputRef}
        label="Wheel name"
        value={name}
        readOnly={isReadOnly}
        selectTextOnFocus={!isReadOnly}
        enterKeyHint="done"
        error={showsAllErrors || !isBlank(name) ? getWheelNameError(name) : undefined}
        onChangeText={(text) => store.updateDraft({ name: text }, 'keystroke')}
      />
    </View>
  );
}
