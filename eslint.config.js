const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A directory may import from its own layer and from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['store'],
  ['domain', 'services'],
  ['types', 'constants', 'utils'],
];
const RELEASE_DIRECTORIES = LAYERS.flat();
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: 'domain', from: 'services' },
  { target: 'services', from: 'domain' },
  { target: [...RELEASE_DIRECTORIES, 'index.tsx'], from: ['dev', 'tests', 'scripts'] },
  { target: ['app', 'components', 'hooks', 'store'], from: 'services/device' },
];

const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';
const hermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((entry) => ({ ...entry, message: HERMES_MESSAGE }));

const releaseSyntax = [
  { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
  {
    selector: "Identifier[name='__DEV__'], Literal[value='web']",
    message: 'Release code has no dev or browser branch. Pass a stand-in through Services.',
  },
  {
    selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > ArrowFunctionExpression",
    message: 'NativeWind drops a function style. Use an active: class.',
  },
];

const PRIVATE_FIELDS =
  'location|dealer|notes|serialNumber|quantity|heldQuantity|grossWeight|stoneGrams|fineGrams|meltValue';
const unmaskedField = {
  selector: `:matches(JSXExpressionContainer, TemplateLiteral, ArrayExpression) > MemberExpression[property.name=/^(${PRIVATE_FIELDS})$/]`,
  message: 'Display this field through useFormatter, which applies stealth mode.',
};

const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The barrel adds 2.6 MB. Import lucide-react-native/icons/<name>.',
};

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    // These rules parse every dependency to find errors that tsc already reports.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['tailwind.config.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', ...RELEASE_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`)],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-imports': ['error', { paths: [iconBarrel] }],
      'no-restricted-globals': ['error', { name: 'Worker', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...hermesProperties,
        { property: 'localeCompare', message: 'Slow on Hermes. Use compareText.' },
      ],
      'no-restricted-syntax': ['error', ...releaseSyntax],
    },
  },
  {
    files: ['app/**/*.tsx', 'components/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'components/ui/Text.tsx', 'components/ui/Overlay.tsx'],
    rules: {
      'no-restricted-syntax': ['error', ...releaseSyntax, unmaskedField],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            iconBarrel,
            {
              name: '@/utils/formatter',
              allowTypeImports: true,
              message: 'Call useFormatter, which applies stealth mode.',
            },
            {
              name: 'react-native',
              importNames: ['Text', 'Modal', 'Alert'],
              message:
                'Use Text, Sheet or requestConfirmation, which follow the theme and the lock.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|zustand)', message: 'domain/ holds pure rules.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        ...releaseSyntax,
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'domain/ has no clock. Take the time as a parameter.',
        },
      ],
    },
  },
]);
