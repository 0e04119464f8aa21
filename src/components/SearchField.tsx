import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <TextField
        label={label}
        placeholder={label}
        showsLabel={false}
        icon="magnify"
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        containerStyle={styles.field}
      />
      {query !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
}));
