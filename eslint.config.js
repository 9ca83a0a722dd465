import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// What each folder of the app may import, besides itself, utils/, platform/, theme.js and rules/.
const APP_LAYERS = {
  navigation: ['screens', 'forms', 'components', 'hooks', 'stores'],
  screens: ['forms', 'components', 'hooks', 'stores', 'exporters'],
  forms: ['components', 'hooks', 'stores', 'exporters'],
  components: [],
  hooks: ['stores', 'api', 'exporters'],
  stores: ['api'],
  api: [],
  exporters: [],
  platform: ['exporters'],
  utils: [],
};

// Components know no subject and no server, which these files do not either.
const FOR_COMPONENTS = {
  hooks: ['useAnnouncement.js', 'useClock.js', 'useWideScreen.js'],
  stores: ['toast.js', 'confirm.js', 'dialogs.js'],
};

const appZones = Object.entries(APP_LAYERS).flatMap(([layer, allowed]) =>
  Object.keys(APP_LAYERS)
    .filter((other) => ![layer, 'utils', 'platform', ...allowed].includes(other))
    .map((other) => ({
      target: `src/${layer}`,
      from: `src/${other}`,
      except: (layer === 'components' && FOR_COMPONENTS[other]) || [],
    })),
);

const zones = [
  ...appZones,
  { target: 'src', from: 'server' },
  { target: 'server', from: 'src' },
  { target: 'rules', from: ['src', 'server'] },
];

// Jest runs on Node, which has these; Hermes, on phones, may not.
const NOT_IN_HERMES = [
  ...[
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  ...[
    'toSorted',
    'toReversed',
    'toSpliced',
    'groupBy',
    'fromAsync',
    'withResolvers',
    'isWellFormed',
  ].map((property) => ({ property })),
].map((feature) => ({ ...feature, message: 'Phones may not have this.' }));

// Nor has it iterator helpers. `Object.values(x)` gives an array, and is told apart by its argument.
const ITERATOR =
  ':matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name=matchAll])';
const HELPER = '/^(map|filter|take|drop|flatMap|reduce|forEach|some|every|find)$/';
const ITERATOR_HELPERS = [
  `MemberExpression[property.name=${HELPER}] > CallExpression.object${ITERATOR}`,
  'MemberExpression[property.name=toArray]',
  'MemberExpression[object.name=Iterator]',
].map((selector) => ({ selector, message: 'Phones have no iterator helpers: spread it first.' }));

const TESTS = ['**/*.test.js', '**/__tests__/**', '**/__mocks__/**', 'src/test/**'];

export default defineConfig([
  globalIgnores(['dist*/', '**/.expo/', 'src/ios/', 'src/android/', 'test-results/']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    linterOptions: { reportUnusedDisableDirectives: 'off' },
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // These parse every imported package, slowly, and find nothing that import/named misses.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The resolver does not read packages' export maps.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['*.js', '{server,scripts,e2e,bench}/**', 'rules/**/*.test.js', 'src/*.config.js'],
    languageOptions: { globals: globals.node },
    // Playwright's fixtures have a `use` of their own, and Node reads its settings freely.
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    files: ['{src,rules}/**'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-syntax': ['error', ...ITERATOR_HELPERS],
    },
  },
  {
    // React Compiler silently skips a function whose syntax it lacks. These must not be skipped.
    files: ['src/components/**', 'src/forms/assessments/**'],
    rules: { 'react-hooks/todo': 'error' },
  },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'import/no-restricted-paths': 'off' },
  },
]);
