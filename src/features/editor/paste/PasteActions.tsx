import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, COMPACT_FONT_SCALE, Text } from '../../../components';
import {
  countKeptOptions,
  omitUnnamedOptions,
  type OptionFields,
} from '../../../domain/draftOptions';
import { LIMITS } from '../../../domain/limits';
import type { PastedEntry } from '../../../domain/pastedList';
import { formatCount } from '../../../domain/text';
import { TOO_MANY_OPTIONS_MESSAGE } from '../../../domain/wheelContent';
import type { DraftOption } from '../../../domain/wheelDraft';
import { createStylesHook } from '../../../theme';
import type { EditorStore } from '../editorStore';
import type { PasteMode } from '../options/useOptionCommands';

/** The buttons do not scroll, so larger labels would take the preview's height. */
const LABEL_PROPS = { maxFontSizeMultiplier: COMPACT_FONT_SCALE };

interface PasteActionsProps {
  store: EditorStore;
  entries: readonly PastedEntry[];
  showsNote: boolean;
  onSubmit(entries: readonly OptionFields[], mode: PasteMode): void;
}

function describeReplacement(
  options: readonly DraftOption[],
  entries: readonly OptionFields[],
): string {
  const keptCount = countKeptOptions(options, entries);
  const removedCount = options.length - keptCount;
  if (keptCount === 0) return `Replace removes the ${formatCount(removedCount, 'current option')}.`;
  if (removedCount === 0) return 'Replace keeps every option with its wins.';
  return `Replace removes ${removedCount} and keeps ${keptCount} with ${keptCount === 1 ? 'its' : 'their'} wins.`;
}

export function PasteActions({
  store,
  entries,
  showsNote,
  onSubmit,
}: PasteActionsProps): ReactNode {
  const styles = useStyles();
  // Read once, so that the buttons do not change while the sheet closes over the new list.
  const [{ options, oddsMode }] = useState(() => store.getState().draft);
  const isSubmittedRef = useRef(false);

  const namedOptions = omitUnnamedOptions(options);
  const isWheelBlank = namedOptions.length === 0;
  const fields = entries.filter(({ isIncluded }) => isIncluded).map((entry) => entry.fields);
  const invalidEntry = entries.find(({ error }) => error !== undefined);
  const isValid = fields.length > 0 && !invalidEntry;
  const freeCount = LIMITS.optionCount.max - namedOptions.length;
  const fitsAppended = fields.length <= freeCount;
  const notes = [
    !isWheelBlank && describeReplacement(namedOptions, fields),
    !fitsAppended && `${TOO_MANY_OPTIONS_MESSAGE}: there is room to add ${freeCount}.`,
    oddsMode === 'fair' && fields.some(({ weight }) => weight) && 'The odds become weighted.',
  ].filter(Boolean);

  const note = invalidEntry
    ? `Fix or leave out line ${invalidEntry.lineNumber} to continue.`
    : notes.join(' ');

  function submit(mode: PasteMode): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    onSubmit(fields, mode);
  }

  return (
    <View style={styles.actions}>
      {showsNote && fields.length > 0 && note !== '' && (
        <Text variant="caption" tone="muted" centered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {note}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          variant={isWheelBlank ? 'primary' : 'secondary'}
          label={isWheelBlank ? 'Add to wheel' : 'Add to list'}
          disabled={!isValid || !fitsAppended}
          labelProps={LABEL_PROPS}
          onPress={() => submit('append')}
          style={styles.button}
        />
        {!isWheelBlank && (
          <Button
            variant="primary"
            label="Replace list"
            disabled={!isValid}
            labelProps={LABEL_PROPS}
            onPress={() => submit('replace')}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
}));
