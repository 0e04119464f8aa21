import { findBundleViolations } from './bundle-rules';

const FONT_DIRECTORY =
  '/node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts';

describe('findBundleViolations', () => {
  it.each([
    '/src/App.tsx',
    '/node_modules/some-library/test/index.js',
    `${FONT_DIRECTORY}/MaterialCommunityIcons.ttf`,
    '/node_modules/@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf',
  ])('accepts %s', (sourcePath) => {
    expect(findBundleViolations({ byteCount: 1, sourcePaths: [sourcePath] })).toEqual([]);
  });

  it.each([
    '/dev/index.tsx',
    '/test/factories.ts',
    '/e2e/support/browser.ts',
    `${FONT_DIRECTORY}/Feather.ttf`,
  ])('rejects %s', (sourcePath) => {
    expect(findBundleViolations({ byteCount: 1, sourcePaths: [sourcePath] })).toEqual([
      expect.stringContaining(sourcePath),
    ]);
  });

  it.each([
    [7_999_999, 0],
    [8_000_000, 1],
  ])('gives a bundle of %d bytes %d violations', (byteCount, expectedCount) => {
    expect(findBundleViolations({ byteCount, sourcePaths: [] })).toHaveLength(expectedCount);
  });
});
