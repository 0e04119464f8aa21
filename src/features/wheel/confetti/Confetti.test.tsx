import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { ThemeProvider, THEMES } from '../../../theme';
import { Confetti } from './Confetti';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function playConfetti(durationMs, themeIndex = 0) {
  render(
    <ThemeProvider themeIndex={themeIndex}>
      <Confetti />
    </ThemeProvider>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 640, height: 360 } } });
  act(() => jest.advanceTimersByTime(durationMs));
}

function getOpacities() {
  const pieces = screen.root.findAll(
    (node) => typeof node.type === 'string' && node.props.jestAnimatedStyle,
  );
  return new Set(pieces.map((piece) => getAnimatedStyle(piece).opacity));
}

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

it.each(THEMES)('shows every $name piece during the burst', ({ index }) => {
  playConfetti(300, index);
  expect(getOpacities()).toEqual(new Set([1]));
});

it('ends with every piece transparent', () => {
  playConfetti(4000);
  expect(getOpacities()).toEqual(new Set([0]));
});

it('schedules nothing after it has ended', () => {
  playConfetti(4000);
  expect(jest.getTimerCount()).toBe(0);
});

it('renders nothing under Reduce Motion', () => {
  useReducedMotion.mockReturnValue(true);
  render(<Confetti />);
  expect(screen.toJSON()).toBeNull();
});
