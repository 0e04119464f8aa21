import { memo, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type TextInput, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';

import { FieldError, IconButton, Input, Switch, Touchable } from '../../../components';
import { isBlank } from '../../../domain/text';
import {
  getOptionFieldError,
  OPTION_FIELDS,
  type DraftOption,
  type OptionField,
} from '../../../domain/wheelDraft';
import { createStylesHook, FONT_FAMILIES } from '../../../theme';
import { Swatch } from '../appearance/Swatch';
import { useDraftOption, type EditorStore } from '../editorStore';
import { useFieldRequest } from '../useFieldRequest';
import { NumberField } from './NumberField';
import { OptionChance } from './OptionChance';
import { OptionStatus } from './OptionStatus';
import type { OptionCommands } from './useOptionCommands';

const MASK = '•••';
/** Grows with the text size, which moves the switch and Delete to a line of their own. */
const MIN_NAME_WIDTH = 96;

interface OptionRowProps {
  store: EditorStore;
  optionId: string;
  /** From 1. It names the row's controls, since names can be blank or repeated. */
  position: number;
  commands: OptionCommands;
  isReadOnly: boolean;
  masksOdds: boolean;
  scrollToView(view: View): void;
  onEditAppearance(optionId: string): void;
}

/** Until a Save is refused, a blank name and a number that is still being typed show no error. */
function isErrorPremature(option: DraftOption, field: OptionField, isFocused: boolean): boolean {
  return field === 'name' ? isBlank(option.name) : isFocused;
}

export const OptionRow = memo(function OptionRow({
  store,
  optionId,
  position,
  commands,
  isReadOnly,
  masksOdds,
  scrollToView,
  onEditAppearance,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const option = useDraftOption(store, optionId);
  const showsAllErrors = useStore(store, (state) => state.showsAllErrors);
  const showsNumbers = useStore(
    store,
    (state) => state.showsNumbers || state.draft.oddsMode === 'weighted',
  );
  const [focusedField, setFocusedField] = useState<OptionField | null>(null);
  const rowRef = useRef<View>(null);
  const nameRef = useRef<TextInput>(null);
  const weightRef = useRef<TextInput>(null);
  const maxWinsRef = useRef<TextInput>(null);

  useFieldRequest(
    store,
    (request) => request.optionId === optionId,
    (request) => {
      if (request.optionId === undefined) return;
      if (request.scrolls && rowRef.current) scrollToView(rowRef.current);
      const inputRefs = { name: nameRef, weight: weightRef, maxWins: maxWinsRef };
      inputRefs[request.field].current?.focus();
    },
  );
  if (!option) return null;

  const [nameError, weightError, maxWinsError] = OPTION_FIELDS.map((field) => {
    const isDeferred = !showsAllErrors && isErrorPremature(option, field, field === focusedField);
    return option.isPlaceholder || isDeferred
      ? undefined
      : getOptionFieldError(field, option[field]);
  });
  const getInputProps = (field: OptionField): TextInputProps => ({
    value: option[field],
    readOnly: isReadOnly,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onChangeText: (text) => store.updateOption(optionId, { [field]: text }, 'keystroke'),
    onSubmitEditing: () => commands.focusNextOption(optionId, field),
    onFocus: () => setFocusedField(field),
    onBlur: () => setFocusedField(null),
  });
  const label = `Option ${position}`;
  const unknownChance = option.isPlaceholder || (weightError ?? maxWinsError) ? '–' : undefined;

  return (
    <View
      ref={rowRef}
      collapsable={false}
      style={[
        styles.row,
        focusedField !== null && !isReadOnly && styles.focused,
        (nameError ?? weightError ?? maxWinsError) !== undefined && styles.invalid,
      ]}
    >
      <View style={styles.line}>
        <Touchable
          aria-label={`${label} color and icon`}
          disabled={isReadOnly}
          onPress={() => onEditAppearance(optionId)}
          style={[styles.swatchButton, !option.enabled && styles.dimmed]}
        >
          <Swatch color={option.color} icon={option.icon} />
        </Touchable>
        <Input
          {...getInputProps('name')}
          ref={nameRef}
          label={`${label} name`}
          placeholder="Add a name"
          accessibilityHint={nameError}
          autoCorrect={false}
          style={[
            { minWidth: MIN_NAME_WIDTH * fontScale },
            option.name !== '' && styles.name,
            !option.enabled && styles.disabledName,
          ]}
        />
        <Switch
          label={`${label} enabled`}
          value={option.enabled}
          disabled={isReadOnly}
          onChange={(enabled) => store.updateOption(optionId, { enabled })}
        />
        {!isReadOnly && (
          <IconButton
            variant="plain"
            tone="muted"
            icon="trash-can-outline"
            label={`Delete option ${position}`}
            onPress={() => commands.deleteOption(optionId)}
            style={styles.deleteButton}
          />
        )}
      </View>
      {nameError !== undefined && <FieldError message={nameError} />}
      {showsNumbers && (
        <View style={styles.numbers}>
          <NumberField
            {...getInputProps('weight')}
            {...(masksOdds && { value: MASK })}
            ref={weightRef}
            title="Weight"
            label={`${label} weight`}
            inputMode="decimal"
            error={weightError}
          />
          <NumberField
            {...getInputProps('maxWins')}
            ref={maxWinsRef}
            title="Max wins"
            label={`${label} max wins`}
            placeholder="No limit"
            inputMode="numeric"
            error={maxWinsError}
          />
          <OptionChance
            store={store}
            optionId={optionId}
            replacement={masksOdds ? MASK : unknownChance}
          />
        </View>
      )}
      {weightError !== undefined && <FieldError message={weightError} />}
      {maxWinsError !== undefined && <FieldError message={maxWinsError} />}
      <OptionStatus store={store} optionId={optionId} />
    </View>
  );
});

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  row: {
    gap: spacing.xs,
    padding: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 6,
    paddingEnd: spacing.xs,
  },
  // The color stays at full strength on a read-only wheel.
  swatchButton: { alignItems: 'center', justifyContent: 'center', opacity: 1 },
  dimmed: { opacity: 0.4 },
  name: { fontFamily: FONT_FAMILIES.semiBold },
  disabledName: { color: colors.textMuted, textDecorationLine: 'line-through' },
  deleteButton: { marginHorizontal: -spacing.xs },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: spacing.xs, paddingTop: 0 },
}));
