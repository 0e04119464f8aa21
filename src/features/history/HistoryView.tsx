import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Banner, Surface } from '../../components';
import { createStylesHook } from '../../theme';
import { StorageBanner } from '../errors';
import { ClearButton } from './ClearButton';
import { ExportButton } from './ExportButton';
import { FilterButton } from './FilterButton';
import { FilterList } from './FilterList';
import { HistoryContent } from './HistoryContent';
import { useHistoryFeed } from './useHistoryFeed';

/** From this window width the filters stay open beside the draws. */
const SIDEBAR_MIN_WIDTH = 660;

interface HistoryViewProps {
  /** The filter to start on. Null selects every wheel. */
  initialWheelId: string | null;
  renderHeader(action: ReactNode): ReactNode;
  /** Leads from the empty history to a wheel. */
  onSpin(): void;
}

export function HistoryView({ initialWheelId, renderHeader, onSpin }: HistoryViewProps): ReactNode {
  const styles = useStyles();
  const hasSidebar = useWindowDimensions().width >= SIDEBAR_MIN_WIDTH;
  const [state, feed] = useHistoryFeed(initialWheelId);
  const { status, filter, filters, draws, unreadablePageCount } = state;
  const hasControls = status === 'loaded' && filters.some(({ drawCount }) => drawCount > 0);
  const filterProps = {
    filters,
    selectedFilter: filter,
    onSelect: (wheelId: string | null) => void feed.selectWheel(wheelId),
  };

  return (
    <>
      {renderHeader(
        hasControls && (
          <View style={styles.actions}>
            {hasSidebar && <ClearButton filter={filter} />}
            <ExportButton filter={filter} />
          </View>
        ),
      )}
      <View style={styles.columns}>
        {hasControls && hasSidebar && (
          <Surface style={styles.sidebar}>
            <FilterList {...filterProps} />
          </Surface>
        )}
        <View style={styles.main}>
          <View style={styles.toolbar}>
            {hasControls && !hasSidebar && (
              <View style={styles.actions}>
                <FilterButton {...filterProps} />
                <ClearButton filter={filter} />
              </View>
            )}
            <StorageBanner />
            {draws.length > 0 && unreadablePageCount > 0 && (
              <Banner
                tone="danger"
                icon="alert-circle"
                title="Some draws couldn't be read"
                message="They are not shown, and have not been deleted."
              />
            )}
          </View>
          <HistoryContent state={state} feed={feed} onSpin={onSpin} />
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: {
    alignSelf: 'flex-start',
    width: '36%',
    maxWidth: 340,
    maxHeight: '96%',
    marginStart: spacing.lg,
    padding: 0,
    overflow: 'hidden',
  },
  main: { flex: 1 },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
