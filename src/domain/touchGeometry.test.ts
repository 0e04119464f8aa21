import { getAngularVelocity } from './touchGeometry';

const RADIUS = 180;

describe('getAngularVelocity', () => {
  it.each([
    ['right at the top', { x: 0, y: -180, velocityX: 100 * Math.PI, velocityY: 0 }, 100],
    ['down at the right', { x: 180, y: 0, velocityX: 0, velocityY: 100 * Math.PI }, 100],
    ['right at the bottom', { x: 0, y: 180, velocityX: 100 * Math.PI, velocityY: 0 }, -100],
    ['straight out from the hub', { x: 90, y: 0, velocityX: 2000, velocityY: 0 }, 0],
    ['on the hub', { x: 0, y: 0, velocityX: 2000, velocityY: 0 }, 0],
    ['at an extreme speed', { x: 0, y: -180, velocityX: 50_000, velocityY: 0 }, 2400],
  ])('converts a finger moving %s', (_description, touch, expectedVelocity) => {
    expect(getAngularVelocity(touch, RADIUS)).toBeCloseTo(expectedVelocity);
  });
});
