import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Banner, BottomSheet, Button } from '../../../components';
import { computeProbabilities } from '../../../domain/odds';
import type { Wheel } from '../../../domain/wheel';
import { findLastWinner } from '../../../domain/wheelChanges';
import { createStylesHook } from '../../../theme';
import { describePool } from './describePool';
import { PoolRow } from './PoolRow';
import { usePoolActions } from './usePoolActions';

interface PoolSheetProps {
  wheel: Wheel;
  visible: boolean;
  onClose(): void;
}

export function PoolSheet({ wheel, visible, onClose }: PoolSheetProps): ReactNode {
  const styles = useStyles();
  const { canReset, resetPool, putBack, setOptionEnabled } = usePoolActions(wheel);
  const probabilities = wheel.hiddenOdds ? [] : computeProbabilities(wheel.options, wheel.oddsMode);
  const lastWinner = findLastWinner(wheel);

  return (
    <BottomSheet
      visible={visible}
      title="Pool"
      subtitle={`${describePool(wheel)} · Turn off anyone who is away`}
      scrolls={false}
      onClose={onClose}
      footer={canReset && <Button icon="autorenew" label="Reset pool" onPress={resetPool} />}
    >
      <FlatList
        data={wheel.options}
        initialNumToRender={16}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          lastWinner && (
            <View style={styles.lastWinner}>
              <Banner
                icon="trophy"
                title={lastWinner.name}
                message="Last winner"
                action={{ label: 'Put back', onPress: putBack }}
              />
            </View>
          )
        }
        renderItem={({ item, index }) => (
          <PoolRow
            option={item}
            probability={probabilities[index] ?? null}
            onToggle={(enabled) => setOptionEnabled(item, enabled)}
          />
        )}
      />
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: 20, paddingBottom: spacing.sm },
  lastWinner: { paddingBottom: spacing.md },
}));
