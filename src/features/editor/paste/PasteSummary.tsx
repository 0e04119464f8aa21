import type { ReactNode } from 'react';

import { Banner, Text } from '../../../components';
import type { PastedEntry } from '../../../domain/pastedList';
import { formatCount } from '../../../domain/text';
import { createStylesHook } from '../../../theme';

interface PasteSummaryProps {
  entries: readonly PastedEntry[];
  onExcludeInvalid(): void;
}

/** The count, and the first invalid line, which can be far down the list. */
export function PasteSummary({ entries, onExcludeInvalid }: PasteSummaryProps): ReactNode {
  const styles = useStyles();
  const includedCount = entries.filter(({ isIncluded }) => isIncluded).length;
  const excludedCount = entries.length - includedCount;
  const invalidEntries = entries.filter(({ error }) => error !== undefined);
  const [firstInvalid] = invalidEntries;
  return (
    <>
      <Text role="heading" aria-live="polite" variant="overline" tone="muted" style={styles.count}>
        {formatCount(includedCount, 'option')}
        {excludedCount > 0 && ` · ${excludedCount} left out`}
      </Text>
      {firstInvalid && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={`${formatCount(invalidEntries.length, 'line')} to fix`}
          message={`Line ${firstInvalid.lineNumber}: ${firstInvalid.error}`}
          action={{ label: 'Leave out', onPress: onExcludeInvalid }}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  count: { paddingHorizontal: spacing.xs },
}));
