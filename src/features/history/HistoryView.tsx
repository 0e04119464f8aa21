import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Banner, Surface, Text } from '../../components';
import { createStylesHook } from '../../theme';
import { StorageBanner } from '../errors';
import { ClearButton } from './ClearButton';
import { ExportButton } from './ExportButton';
import { FilterButton } from './FilterButton';
import { FilterList } from './FilterList';
import { HistoryContent } from './HistoryContent';
import { useHistoryFeed } from './useHistoryFeed';

/** From this window width, at the normal text size, the filters stay open beside the draws. */
const SIDEBAR_MIN_WIDTH = 660;

interface HistoryViewProps {
  /** The filter to start on. Null selects every wheel. */
  initialWheelId: string | null;
  /** The height of the home bar, if the list scrolls behind it. */
  bottomInset?: number;
  renderHeader(action: ReactNode): ReactNode;
  /** Leads from the empty history to a wheel. */
  onSpin(): void;
}

export function HistoryView({
  initialWheelId,
  bottomInset = 0,
  renderHeader,
  onSpin,
}: HistoryViewProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= SIDEBAR_MIN_WIDTH * Math.max(1, fontScale);
  const [state, feed] = useHistoryFeed(initialWheelId);
  const { status, filter, filters, draws, unreadablePageCount, hasUnfinishedOperation } = state;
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
            {isWide && <ClearButton filter={filter} />}
            <ExportButton filter={filter} />
          </View>
        ),
      )}
      <View style={styles.columns}>
        {hasControls && isWide && (
          <View style={[styles.sidebar, { marginBottom: bottomInset }]}>
            <Text role="heading" variant="overline" tone="muted" style={styles.sidebarTitle}>
              Filter by wheel
            </Text>
            <Surface style={styles.sidebarCard}>
              <FilterList {...filterProps} />
            </Surface>
          </View>
        )}
        <View style={[styles.main, draws.length === 0 && { marginBottom: bottomInset }]}>
          {hasControls && !isWide && (
            <View style={[styles.actions, styles.toolbar]}>
              <FilterButton {...filterProps} />
              <ClearButton filter={filter} />
            </View>
          )}
          {hasUnfinishedOperation && (
            <View style={styles.toolbar}>
              <StorageBanner />
            </View>
          )}
          {draws.length > 0 && unreadablePageCount > 0 && (
            <View style={styles.toolbar}>
              <Banner tone="danger" icon="alert-circle" title="Some draws couldn't be read" />
            </View>
          )}
          <HistoryContent state={state} feed={feed} bottomInset={bottomInset} onSpin={onSpin} />
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: {
    width: '38%',
    maxWidth: 356,
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  sidebarTitle: { paddingHorizontal: spacing.xs },
  sidebarCard: { flexShrink: 1, padding: 0, overflow: 'hidden' },
  main: { flex: 1, gap: spacing.md },
  toolbar: { paddingHorizontal: spacing.lg },
}));
