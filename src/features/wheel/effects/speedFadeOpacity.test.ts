import { computeFadeOpacity, smoothSpeed } from './speedFadeOpacity';

it.each([
  [0, 0],
  [200, 0],
  [600, 0.4],
  [5000, 0.8],
])('fades a wheel at %d°/s by %d', (speed, expected) => {
  expect(computeFadeOpacity(speed)).toBeCloseTo(expected);
});

it.each([60, 120])('converges on the same speed at %d frames a second', (frameRate) => {
  let speed = 0;
  for (let frame = 0; frame < frameRate; frame++) {
    speed = smoothSpeed(speed, -720 / frameRate, 1000 / frameRate);
  }
  expect(speed).toBeCloseTo(720, 0);
});

it('stays finite for two samples in the same millisecond', () => {
  expect(smoothSpeed(0, 0, 0)).toBe(0);
});
