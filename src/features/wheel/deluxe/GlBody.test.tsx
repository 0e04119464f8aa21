import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeProvider } from '../../../theme';
import { DeluxeBody } from '../body/DeluxeBody';
import { WheelBody } from '../body/WheelBody';
import { createBodyRenderer } from './createBodyRenderer';

jest.mock('./createBodyRenderer', () => ({ createBodyRenderer: jest.fn() }));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const renderer = { render: jest.fn(), dispose: jest.fn() };

function createBody({ themeIndex = 0, phase = 'idle', wheelStyle = 'deluxe3d' } = {}) {
  return (
    <ThemeProvider themeIndex={themeIndex}>
      <WheelBody wheelStyle={wheelStyle} scale={1.8} phase={phase} />
    </ThemeProvider>
  );
}

function createContext() {
  const view = screen.UNSAFE_getByType(GLView);
  fireEvent(view, 'layout');
  fireEvent(view, 'contextCreate', {});
}

function countFrames(durationMs) {
  renderer.render.mockClear();
  act(() => jest.advanceTimersByTime(durationMs));
  return renderer.render.mock.calls.length;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  createBodyRenderer.mockImplementation(() => renderer);
  useReducedMotion.mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

it('creates no renderer without a context', () => {
  render(createBody());
  expect(createBodyRenderer).not.toHaveBeenCalled();
});

it('draws one frame at rest', () => {
  render(createBody());
  createContext();
  expect(countFrames(1000)).toBe(1);
});

it('draws one frame for a new theme', () => {
  render(createBody());
  createContext();
  countFrames(100);
  screen.rerender(createBody({ themeIndex: 3 }));
  expect(countFrames(1000)).toBe(1);
});

it('draws continuously during a spin', () => {
  render(createBody({ phase: 'spinning' }));
  createContext();
  expect(countFrames(1000)).toBeGreaterThan(25);
});

it('stops drawing after the spin', () => {
  render(createBody({ phase: 'spinning' }));
  createContext();
  countFrames(1000);
  screen.rerender(createBody({ phase: 'revealed' }));
  countFrames(2000);
  expect(countFrames(1000)).toBe(0);
});

it('keeps the highlight still under Reduce Motion', () => {
  useReducedMotion.mockReturnValue(true);
  render(createBody({ phase: 'spinning' }));
  createContext();
  expect(countFrames(1000)).toBe(1);
});

it('disposes the renderer when the style changes', () => {
  render(createBody());
  createContext();
  screen.rerender(createBody({ wheelStyle: 'classic' }));
  expect(renderer.dispose).toHaveBeenCalledTimes(1);
});

it('replaces the renderer when the context is recreated', () => {
  render(createBody());
  createContext();
  createContext();
  expect(createBodyRenderer).toHaveBeenCalledTimes(2);
});

it('keeps the SVG body when the renderer cannot be created', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  createBodyRenderer.mockImplementation(() => {
    throw new Error('WebGL 2 is unavailable');
  });
  render(createBody());
  createContext();
  logError.mockRestore();
  expect(screen.UNSAFE_getByType(DeluxeBody)).toBeTruthy();
});
