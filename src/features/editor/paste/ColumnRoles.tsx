import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentedControl, Text } from '../../../components';
import {
  getColumnRole,
  type ColumnRole,
  type PasteChoices,
  type PastedColumn,
} from '../../../domain/pastedList';
import { createStylesHook } from '../../../theme';

const SAMPLE_COUNT = 4;
const TEXT_ROLES = [
  { value: 'name', label: 'Name' },
  { value: 'ignore', label: 'Ignore' },
] as const;
const NUMBER_ROLES = [
  { value: 'ignore', label: 'Ignore' },
  { value: 'weight', label: 'Weight' },
  { value: 'maxWins', label: 'Max wins' },
] as const;

interface ColumnRolesProps {
  columns: readonly PastedColumn[];
  choices: PasteChoices;
  onChange(columnIndex: number, role: ColumnRole): void;
}

/** Asks what each column of a table holds. The only text column is the name, without asking. */
export function ColumnRoles({ columns, choices, onChange }: ColumnRolesProps): ReactNode {
  const styles = useStyles();
  const hasSeveralTextColumns = columns.filter(({ isNumeric }) => !isNumeric).length > 1;
  return columns
    .filter(({ isNumeric }) => isNumeric || hasSeveralTextColumns)
    .map((column) => {
      const label = `Column ${column.index + 1}`;
      return (
        <View key={column.index} style={styles.column}>
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.title}>
            <Text variant="captionStrong">{label}: </Text>
            {column.values.slice(0, SAMPLE_COUNT).join(' · ')}
          </Text>
          <SegmentedControl<ColumnRole>
            label={label}
            choices={column.isNumeric ? NUMBER_ROLES : TEXT_ROLES}
            value={getColumnRole(column, choices)}
            onChange={(role) => onChange(column.index, role)}
          />
        </View>
      );
    });
}

const useStyles = createStylesHook(({ spacing }) => ({
  column: { gap: spacing.xs },
  title: { paddingHorizontal: spacing.xs },
}));
