import { createEnamelGeometry, createGemGeometry, createMetalGeometry } from './bodyGeometry';

const TILT = (22 * Math.PI) / 180;

it.each([
  ['metal', createMetalGeometry],
  ['enamel', createEnamelGeometry],
  ['gem', createGemGeometry],
])("keeps the tilted %s part inside the wheel's square", (_, createGeometry) => {
  const geometry = createGeometry().rotateX(Math.PI / 2 - TILT);
  geometry.computeBoundingBox();
  const { min, max } = geometry.boundingBox;
  expect(Math.max(-min.x, -min.y, max.x, max.y)).toBeLessThan(100);
});
