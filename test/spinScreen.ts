import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime } from './renderApp';

/** The two seconds of a factory wheel's spin, and a little for its commit. */
export const SPIN_MS = 2100;

export function readRotation(view = screen) {
  const face = view.getAllByTestId('wheel-face', { includeHiddenElements: true }).at(-1);
  return parseFloat(getAnimatedStyle(face).transform[0].rotate);
}

/** Finds which of `segmentCount` equal segments the rendered rotation puts under the pointer. */
export function readPointerIndex(segmentCount, view = screen) {
  const turns = -readRotation(view) / 360;
  return Math.floor((turns - Math.floor(turns)) * segmentCount);
}

export async function pressSpin() {
  fireEvent.press(screen.getByTestId('spin-button'));
  await advanceTime(0);
}

export async function spinToEnd() {
  await pressSpin();
  await advanceTime(SPIN_MS);
}

/** Drags along the top of the wheel by `distance` points, and lets go at `velocityX`. */
export async function dragWheel({ distance, velocityX = 0 }) {
  const center =
    screen.getAllByTestId('wheel-gesture-area', { includeHiddenElements: true }).at(-1).props.style
      .width / 2;
  const start = { x: center, y: center - 100 };
  const end = { ...start, x: center + distance };
  act(() =>
    fireGestureHandler(getByGestureTestId('wheel-gesture'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end, velocityX, velocityY: 0 },
    ]),
  );
  await advanceTime(0);
}

/** Call before rendering. Returns a function that reports a new app state to every listener. */
export function mockAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (appState) => {
    act(() => [...listeners].forEach((listener) => listener(appState)));
    await advanceTime(0);
  };
}
