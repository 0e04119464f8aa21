import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useActions } from '../../../data';
import type { Wheel } from '../../../domain/wheel';
import { WheelView, type PointerSide } from '../../wheel';
import { useFlickGesture } from '../motion/useFlickGesture';
import { useActiveMotion } from '../SpinProvider';
import { useSpinSegments } from '../useSpinSegments';
import { useSpinView } from '../useSpinView';
import { useStartSpin } from '../useStartSpin';

interface ActiveWheelProps {
  wheel: Wheel;
  size: number;
  pointerSide: PointerSide;
}

/** Shows the active wheel's spin. It takes no touches. */
export function ActiveWheel({ wheel, size, pointerSide }: ActiveWheelProps): ReactNode {
  const { rotation } = useActiveMotion();
  const { phase, revealedPlan } = useSpinView(wheel);
  const segments = useSpinSegments(wheel);
  return (
    <WheelView
      size={size}
      segments={segments}
      wheelStyle={wheel.style}
      rotation={rotation}
      pointerSide={pointerSide}
      phase={phase}
      winnerIndex={revealedPlan?.winnerIndex ?? null}
    />
  );
}

/** The active wheel under a drag and flick area. */
export function FlickableWheel(props: ActiveWheelProps): ReactNode {
  const { dismissWinner } = useActions();
  const { canSpin } = useSpinView(props.wheel);
  // Turning the wheel moves the pointer off the winner, so it closes the reveal.
  const gesture = useFlickGesture(useActiveMotion(), props.size, {
    isEnabled: canSpin,
    onDragStart: dismissWinner,
    onFlick: useStartSpin(),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="wheel-gesture-area"
        collapsable={false}
        style={{ width: props.size, height: props.size }}
      >
        <ActiveWheel {...props} />
      </View>
    </GestureDetector>
  );
}
