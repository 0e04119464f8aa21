const fs = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Each layer may import only the layers of the rows below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components', 'data'],
  ['theme', 'services'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((row, rowIndex) =>
  row.map((layer) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, rowIndex + 1)
      .flat()
      .filter((other) => other !== layer)
      .map((other) => `./src/${other}`),
    // Screens need the route types, which import no screen.
    except: layer === 'screens' ? ['./routes.ts'] : [],
    message: `src/${layer} may import only lower layers.`,
  })),
).filter((zone) => zone.from.length > 0);

const featureNames = fs.readdirSync(`${__dirname}/src/features`);
const featureZones = featureNames.map((name) => ({
  target: [
    './src/*.tsx',
    './src/{navigation,screens}/**',
    ...featureNames.filter((other) => other !== name).map((other) => `./src/features/${other}`),
  ],
  from: `./src/features/${name}`,
  except: ['./index.ts'],
  message: `Import features/${name} through its index.ts.`,
}));

const boundaryZones = [
  { target: ['./src', './index.ts', './modules', './server'], from: ['./dev', './test', './e2e'] },
  { target: './src/!(services)/**', from: ['./src/services/native', './modules'] },
  { target: ['./src/*.tsx', './src/services/*.ts'], from: ['./src/services/native', './modules'] },
  { target: './index.ts', from: './modules' },
  { target: './server', from: './src', except: ['./domain/sharePayload.ts'] },
];

const phoneSyntaxRules = [
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|groupBy|fromBase64)$/]',
    message: 'Hermes lacks this method.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|PluralRules|RelativeTimeFormat)$/]',
    message: 'Hermes lacks this Intl constructor.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the regex v flag.' },
  { selector: 'Literal[value="web"]', message: 'src/ has no browser branch.' },
];

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'ios', 'android', 'screenshots'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended.at(-1)],
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...boundaryZones] },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'crypto',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
      'no-restricted-syntax': ['error', ...phoneSyntaxRules],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Modal'],
              message: 'Use Dialog or BottomSheet.',
            },
            { name: '@expo/vector-icons', message: 'The index bundles every icon font. Use Icon.' },
            {
              name: 'date-fns',
              message: 'The index bundles every function. Import date-fns/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,services}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Use RandomSource.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*', '@react*'] }],
    },
  },
]);
