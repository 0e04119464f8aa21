import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, COMPACT_FONT_SCALE, FieldError, TextField } from '../../../components';
import { optionContentSchema } from '../../../domain/wheelContent';
import { createStylesHook, useTheme } from '../../../theme';
import { ChoiceGrid } from './ChoiceGrid';
import { describeColor, EXTRA_COLORS, parseHexColor } from './colors';
import { PickerLayout } from './PickerLayout';
import { Swatch } from './Swatch';

interface ColorPickerProps {
  color: string;
  /** Called for a complete hex color while it is typed. */
  onChange(color: string): void;
  onSelect(color: string): void;
}

export function ColorPicker({ color, onChange, onSelect }: ColorPickerProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const [hexText, setHexText] = useState(color.toUpperCase());
  const [error, setError] = useState<string>();
  const groups = {
    [`${theme.name} colors`]: theme.palette,
    'More colors': EXTRA_COLORS.filter((extraColor) => !theme.palette.includes(extraColor)),
  };

  function handleHexChange(text: string): void {
    setHexText(text);
    setError(undefined);
    const typedColor = parseHexColor(text);
    if (typedColor) onChange(typedColor);
  }

  function submitHex(): void {
    const result = optionContentSchema.shape.color.safeParse(parseHexColor(hexText) ?? hexText);
    if (result.success) onSelect(result.data);
    else setError(result.error.issues[0]?.message);
  }

  const field = (
    <View style={styles.field}>
      <View style={styles.hexLine}>
        <Swatch color={color} icon={null} size={50} />
        <TextField
          label="Hex color"
          showsLabel={false}
          placeholder="Hex color"
          value={hexText}
          accessibilityHint={error}
          autoCapitalize="characters"
          autoCorrect={false}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          selectTextOnFocus
          enterKeyHint="done"
          onChangeText={handleHexChange}
          onSubmitEditing={submitHex}
          containerStyle={styles.hexField}
        />
        <Button size="small" label="Use" onPress={submitHex} />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
  return (
    <PickerLayout field={field}>
      {Object.entries(groups).map(([title, colors]) => (
        <ChoiceGrid
          key={title}
          title={title}
          choices={colors.map((value) => ({ value, label: describeColor(value) }))}
          selectedValue={color.toUpperCase()}
          getSwatch={(value, isSelected) => ({
            color: value,
            icon: isSelected ? 'check-bold' : null,
          })}
          onSelect={onSelect}
        />
      ))}
    </PickerLayout>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  field: { gap: spacing.sm },
  hexLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  hexField: { flex: 1 },
}));
