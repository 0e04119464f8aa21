import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop, Screen, useElementSize, type Size } from '../../../components';
import { Confetti } from '../../wheel';

export interface Frame extends Size {
  top: number;
  left: number;
}

interface StageScreenProps<Layout> {
  computeLayout(area: Size): Layout;
  /** Confetti plays once for each new value, behind the content. */
  confettiKey?: string;
  hidesSystemBars?: boolean;
  children(layout: Layout): ReactNode;
}

/** A screen that lays itself out from its safe area, with the backdrop centered on its wheel. */
export function StageScreen<Layout extends { wheel: Frame }>({
  computeLayout,
  confettiKey,
  hidesSystemBars,
  children,
}: StageScreenProps<Layout>): ReactNode {
  const insets = useSafeAreaInsets();
  const [area, handleLayout] = useElementSize();
  const layout = area && computeLayout(area);
  const sideInset = Math.max(insets.left, insets.right);
  const focus = area &&
    layout && {
      x: (sideInset + layout.wheel.left + layout.wheel.width / 2) / (area.width + 2 * sideInset),
      y:
        (insets.top + layout.wheel.top + layout.wheel.height / 2) /
        (area.height + insets.top + insets.bottom),
    };

  const background = (
    <>
      {focus && <Backdrop focus={focus} />}
      {confettiKey !== undefined && <Confetti key={confettiKey} />}
    </>
  );

  return (
    <Screen hidesSystemBars={hidesSystemBars} background={background}>
      <View onLayout={handleLayout} style={styles.area}>
        {layout && children(layout)}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
