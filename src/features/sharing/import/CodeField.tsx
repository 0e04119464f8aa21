import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { Button, TextField } from '../../../components';
import { createStylesHook } from '../../../theme';
import type { ImportSession } from './importSession';

/** Longer pasted text is read but not shown, because it would slow the text field down. */
const MAX_SHOWN_LENGTH = 2000;
/** At the normal text size. The button moves below a narrower field. */
const MIN_FIELD_WIDTH = 140;

export function CodeField({ session }: { session: ImportSession }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { text, isFetching, setText, submitText, reportProblem } = session;
  const isEmpty = text.trim() === '';

  function submitField(): void {
    if (isEmpty) return;
    Keyboard.dismiss();
    submitText(text);
  }

  async function pasteClipboard(): Promise<void> {
    // A denied iOS paste prompt also gives an empty string.
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText.trim() === '') return reportProblem('text', { reason: 'emptyClipboard' });
    Keyboard.dismiss();
    if (clipboardText.length <= MAX_SHOWN_LENGTH) setText(clipboardText);
    submitText(clipboardText);
  }

  return (
    <View style={styles.row}>
      <TextField
        label="Code or link"
        showsLabel={false}
        placeholder="Type or paste"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitField}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        containerStyle={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
      />
      {isEmpty ? (
        <Button icon="content-paste" label="Paste" onPress={pasteClipboard} />
      ) : (
        <Button label="Continue" isBusy={isFetching} onPress={submitField} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
}));
