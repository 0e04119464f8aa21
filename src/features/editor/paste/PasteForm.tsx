import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { COMPACT_FONT_SCALE, IconButton, TextField, useWindowLayout } from '../../../components';
import type { OptionFields } from '../../../domain/draftOptions';
import {
  assignColumnRole,
  buildPastedEntries,
  MAX_PASTE_LENGTH,
  parsePastedList,
  type PasteChoices,
} from '../../../domain/pastedList';
import { createStylesHook } from '../../../theme';
import type { EditorStore } from '../editorStore';
import type { PasteMode } from '../options/useOptionCommands';
import { ColumnRoles } from './ColumnRoles';
import { PasteActions } from './PasteActions';
import { PastedEntryRow } from './PastedEntryRow';
import { PasteGuide } from './PasteGuide';
import { PasteSummary } from './PasteSummary';

const DEFAULT_CHOICES: PasteChoices = { roles: {}, excludedRowIndexes: new Set() };

interface PasteFormProps {
  store: EditorStore;
  initialText: string;
  onTextChange(text: string): void;
  onSubmit(entries: readonly OptionFields[], mode: PasteMode): void;
}

export function PasteForm({
  store,
  initialText,
  onTextChange,
  onSubmit,
}: PasteFormProps): ReactNode {
  const styles = useStyles();
  const { isLandscape, isShort } = useWindowLayout();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [text, setText] = useState(initialText);
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const list = useMemo(() => parsePastedList(text), [text]);
  const entries = buildPastedEntries(list, choices);
  const isWide = isLandscape && isShort;

  function handleTextChange(nextText: string): void {
    // The choices are by position, so they hold only while the rows and columns keep theirs.
    const { rows, columns } = parsePastedList(nextText);
    setChoices({
      roles: columns.length === list.columns.length ? choices.roles : {},
      excludedRowIndexes: rows.length === list.rows.length ? choices.excludedRowIndexes : new Set(),
    });
    setText(nextText);
    onTextChange(nextText);
  }

  function setRowsExcluded(isExcluded: (index: number) => boolean): void {
    const indexes = [...entries.keys()].filter(isExcluded);
    setChoices({ ...choices, excludedRowIndexes: new Set(indexes) });
  }

  return (
    <View style={styles.form}>
      <View style={[styles.panes, isWide && styles.widePanes]}>
        <View style={[styles.field, isWide && styles.wideField]}>
          <TextField
            label="List"
            showsLabel={false}
            placeholder="One option on each line"
            multiline
            autoFocus={initialText.trim() === ''}
            autoCorrect={false}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            // Laying out megabytes of refused text would freeze the field.
            value={text.length > MAX_PASTE_LENGTH ? '' : text}
            accessibilityHint={list.error}
            onChangeText={handleTextChange}
            style={[
              styles.input,
              isWide && (isKeyboardVisible ? styles.shortInput : styles.tallInput),
            ]}
          />
          {text !== '' && (
            <IconButton
              variant="plain"
              tone="muted"
              icon="close-circle"
              label="Clear text"
              onPress={() => handleTextChange('')}
              style={styles.clearButton}
            />
          )}
        </View>
        <FlatList
          data={entries}
          keyExtractor={(_entry, index) => String(index)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.preview}
          contentContainerStyle={styles.previewContent}
          ListHeaderComponent={
            entries.length === 0 ? (
              <PasteGuide error={list.error} />
            ) : (
              <View style={styles.previewHeader}>
                <ColumnRoles
                  columns={list.columns}
                  choices={choices}
                  onChange={(index, role) => setChoices(assignColumnRole(choices, index, role))}
                />
                <PasteSummary
                  entries={entries}
                  onExcludeInvalid={() =>
                    setRowsExcluded(
                      (index) => !entries[index]?.isIncluded || entries[index].error !== undefined,
                    )
                  }
                />
              </View>
            )
          }
          renderItem={({ item, index: rowIndex }) => (
            <PastedEntryRow
              entry={item}
              onToggle={() =>
                setRowsExcluded((index) =>
                  index === rowIndex ? item.isIncluded : choices.excludedRowIndexes.has(index),
                )
              }
            />
          )}
        />
      </View>
      {!(isWide && isKeyboardVisible) && (
        <PasteActions
          store={store}
          entries={entries}
          showsNote={!(isShort && isKeyboardVisible)}
          onSubmit={onSubmit}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // A fixed height keeps the field still while the preview changes.
  form: { height: 640, flexShrink: 1 },
  panes: { flex: 1 },
  widePanes: { flexDirection: 'row' },
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  wideField: { width: '38%', marginEnd: 0 },
  input: { height: 88, paddingEnd: spacing.xxl },
  shortInput: { height: 64 },
  tallInput: { height: 156 },
  clearButton: { position: 'absolute', top: 0, end: 0 },
  preview: { flex: 1 },
  previewContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  previewHeader: { gap: spacing.md, paddingBottom: spacing.sm },
}));
