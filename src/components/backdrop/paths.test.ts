import { createSectorPath, distributeAngles, getPolarPoint } from './paths';

it.each([
  [0, 0, -10],
  [90, 10, 0],
  [180, 0, 10],
  [-90, -10, 0],
])('measures %d° clockwise from the top', (angle, x, y) => {
  expect(getPolarPoint(10, angle)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

it('draws a quarter sector through the center', () => {
  expect(createSectorPath(10, 0, 90)).toBe('M0 -10A10 10 0 0 1 10 0L0 0Z');
});

it('draws a full turn as a disc without a line to the center', () => {
  expect(createSectorPath(10, 0, 360)).toBe(
    'M0 -10A10 10 0 0 1 10 0A10 10 0 0 1 0 10A10 10 0 0 1 -10 0A10 10 0 0 1 0 -10Z',
  );
});

it('distributes angles evenly from the start angle', () => {
  expect(distributeAngles(3, 10)).toEqual([10, 130, 250]);
});
