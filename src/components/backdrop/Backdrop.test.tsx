import { fireEvent, render, screen } from '@testing-library/react-native';
import { LinearGradient, Path, RadialGradient } from 'react-native-svg';

import { ThemeProvider, THEMES } from '../../theme';
import { Backdrop } from './Backdrop';

function layOutBackdrops(width, height) {
  for (const backdrop of screen.UNSAFE_getAllByType(Backdrop)) {
    fireEvent(backdrop.children[0], 'layout', { nativeEvent: { layout: { width, height } } });
  }
}

describe.each(THEMES)('the $name backdrop', ({ index }) => {
  it.each([
    [70, 70],
    [390, 844],
    [1920, 1080],
  ])('has only finite coordinates at %d×%d', (width, height) => {
    render(
      <ThemeProvider themeIndex={index}>
        <Backdrop />
      </ThemeProvider>,
    );
    layOutBackdrops(width, height);
    const pathData = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d);
    expect(pathData.filter((data) => /NaN|Infinity|undefined/.test(data))).toEqual([]);
  });
});

it('draws nothing in a view without an area', () => {
  render(<Backdrop />);
  layOutBackdrops(390, 0);
  expect(screen.UNSAFE_queryAllByType(Path)).toEqual([]);
});

it('shares no gradient id between two instances', () => {
  render(
    <>
      <Backdrop />
      <Backdrop />
    </>,
  );
  layOutBackdrops(390, 844);
  const ids = [LinearGradient, RadialGradient]
    .flatMap((type) => screen.UNSAFE_getAllByType(type))
    .map(({ props }) => props.id);
  expect(new Set(ids).size).toBe(ids.length);
});
