import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useToast } from '../../../components';
import {
  appendOptions,
  omitUnnamedOptions,
  replaceOptions,
  shuffleOptions,
  sortOptions,
  type OptionContext,
  type OptionFields,
} from '../../../domain/draftOptions';
import { LIMITS } from '../../../domain/limits';
import { formatCount, isBlank } from '../../../domain/text';
import { TOO_MANY_OPTIONS_MESSAGE } from '../../../domain/wheelContent';
import {
  omitPlaceholders,
  type DraftOption,
  type OptionField,
  type WheelDraft,
} from '../../../domain/wheelDraft';
import { useServices } from '../../../services/Services';
import { useTheme } from '../../../theme';
import type { EditorStore } from '../editorStore';

export type PasteMode = 'append' | 'replace';

export interface OptionCommands {
  addOption(): void;
  /** After the last row, this appends a placeholder row. */
  focusNextOption(optionId: string, field: OptionField): void;
  deleteOption(optionId: string): void;
  shuffle(): void;
  sortByName(): void;
  pasteOptions(entries: readonly OptionFields[], mode: PasteMode): void;
}

export function useOptionCommands(store: EditorStore): OptionCommands {
  const { crypto } = useServices();
  const { palette } = useTheme();
  const showToast = useToast();

  return useMemo(() => {
    const context: OptionContext = { palette, createId: crypto.createId };
    const getOptions = (): readonly DraftOption[] => store.getState().draft.options;

    function focusField({ id }: DraftOption, field: OptionField, scrolls = false): void {
      store.setState({ fieldRequest: { optionId: id, field, scrolls } });
    }

    function applyWithUndo(message: string, changes: Partial<WheelDraft>): void {
      const previousDraft = store.getState().draft;
      store.updateDraft(changes);
      showToast({
        message,
        action: { label: 'Undo', onPress: () => store.updateDraft(previousDraft) },
      });
    }

    function appendRow(isPlaceholder: boolean): void {
      if (omitPlaceholders(getOptions()).length >= LIMITS.optionCount.max) {
        return showToast({ tone: 'danger', message: TOO_MANY_OPTIONS_MESSAGE });
      }
      const options = appendOptions(getOptions(), [{ name: '', isPlaceholder }], context);
      store.updateDraft({ options });
      const newOption = options.at(-1);
      // A placeholder follows the focused row, so the keyboard's own scrolling reaches it.
      if (newOption) focusField(newOption, 'name', !isPlaceholder);
    }

    return {
      addOption: () => appendRow(false),

      focusNextOption(optionId, field) {
        const index = getOptions().findIndex(({ id }) => id === optionId);
        const [option, nextOption] = getOptions().slice(index);
        if (nextOption) focusField(nextOption, field);
        else if (field === 'name' && option && !isBlank(option.name)) appendRow(true);
        else Keyboard.dismiss();
      },

      deleteOption(optionId) {
        const name = getOptions()
          .find(({ id }) => id === optionId)
          ?.name.trim();
        const options = getOptions().filter(({ id }) => id !== optionId);
        if (omitPlaceholders(options).length < LIMITS.optionCount.min) {
          const message = `A wheel needs at least ${LIMITS.optionCount.min} options`;
          return showToast({ tone: 'danger', message });
        }
        applyWithUndo(name ? `Deleted “${name}”` : 'Option deleted', { options });
      },

      shuffle: () =>
        applyWithUndo('Shuffled', {
          options: shuffleOptions(getOptions(), palette, crypto.random),
        }),

      sortByName: () =>
        applyWithUndo('Sorted by name', { options: sortOptions(getOptions(), palette) }),

      pasteOptions(entries, mode) {
        const options =
          mode === 'replace'
            ? replaceOptions(getOptions(), entries, context)
            : appendOptions(omitUnnamedOptions(getOptions()), entries, context);
        const hasWeights = entries.some(({ weight }) => weight !== undefined);
        if (entries.some(({ maxWins }) => maxWins)) store.setState({ showsNumbers: true });
        applyWithUndo(`Pasted ${formatCount(entries.length, 'option')}`, {
          options,
          ...(hasWeights && { oddsMode: 'weighted' }),
        });
      },
    };
  }, [store, crypto, palette, showToast]);
}
