import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const SERVICE_LAYERS = ['transfers', 'playback', 'sync', 'state', 'components', 'i18n', 'theme'];

/** What each directory of `src` may import from the others, besides the interfaces in `device`. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'features', ...SERVICE_LAYERS, 'api', 'epub', 'domain'],
  screens: ['navigation/routes', 'features', ...SERVICE_LAYERS, 'api', 'epub', 'domain'],
  features: ['navigation/routes', ...SERVICE_LAYERS, 'api', 'epub', 'domain'],
  playback: ['transfers', 'sync', 'state', 'api', 'domain'],
  transfers: ['sync', 'state', 'api', 'epub', 'domain'],
  sync: ['state', 'api', 'domain'],
  state: ['api', 'domain'],
  components: ['i18n', 'theme', 'api', 'domain'],
  i18n: ['api', 'domain'],
  theme: ['api', 'domain'],
  api: ['domain'],
  epub: ['domain'],
  domain: ['api/types'],
  device: [],
};

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|tests|bench|scripts)(/|$)',
  message: 'src must build without the development tools.',
};

const NATIVE_ADAPTER_IMPORTS = {
  regex: '(^|/)device/native(/|$)',
  message: 'Only index.js imports the native adapters. Use the Device passed to App.',
};

const NATIVE_PACKAGE_IMPORTS = {
  group: [
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-track-player',
    'react-native-vision-camera*',
    'react-native-webview',
  ],
  message: 'Only src/device/native imports this package. Use the Device passed to App.',
};

const ICON_INDEX_IMPORTS = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The index bundles every icon. Import from lucide-react-native/icons/<name>.',
};

const SHARED_IMPORT_RESTRICTIONS = [
  ICON_INDEX_IMPORTS,
  TOOLING_IMPORTS,
  NATIVE_ADAPTER_IMPORTS,
  NATIVE_PACKAGE_IMPORTS,
];

const DOMAIN_IMPORT_RESTRICTIONS = [
  { regex: '^(@react-|@tanstack/react-|react($|[-/])|zustand)', message: 'domain has no React.' },
  { regex: '/api/types$', allowTypeImports: true, message: 'domain imports only types from api.' },
];

const HERMES_MESSAGE = 'Hermes or React Native does not implement this API.';

const MISSING_GLOBALS = ['crypto', 'structuredClone'];

const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { property: 'throwIfAborted' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Response', property: 'json' },
  { object: 'URL', property: 'canParse' },
];

const WEB_BRANCHES = [
  "BinaryExpression[left.property.name='OS'][right.value='web']",
  "SwitchStatement[discriminant.property.name='OS'] > SwitchCase[test.value='web']",
  "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
].map((selector) => ({ selector, message: 'src has no web branch. Pass a stand-in from dev.' }));

const COLOR_PATTERN = '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(/i';

const COLOR_LITERALS = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  'Literal[value=/^(black|white)$/]:matches(Property[key.name=/color$/i] > *, JSXAttribute > *)',
].map((selector) => ({ selector, message: 'Colours are defined in src/theme.' }));

function restrictImports(patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

function createLayerRestriction(layer) {
  const allowedPaths = [layer, 'device', ...ALLOWED_IMPORTS[layer]];
  const allPaths = ['App', ...Object.keys(ALLOWED_IMPORTS)];
  return {
    regex: `^(\\.\\./)+(?!(${allowedPaths.join('|')})(/|$))(${allPaths.join('|')})(/|$)`,
    message: `${layer} may import only ${allowedPaths.join(', ')}.`,
  };
}

function createLayerConfig(layer) {
  return {
    files: [`src/${layer}/**`],
    rules: restrictImports([
      ...SHARED_IMPORT_RESTRICTIONS,
      createLayerRestriction(layer),
      ...(layer === 'domain' ? DOMAIN_IMPORT_RESTRICTIONS : []),
    ]),
  };
}

export default defineConfig(
  globalIgnores(['android', 'coverage', 'ios', 'output', 'server', 'vendor', '**/*.generated.ts']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        module: 'readonly',
        process: 'readonly',
        require: 'readonly',
      },
    },
  },
  {
    files: ['index.js'],
    languageOptions: {
      globals: { __DEV__: 'readonly' },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [tseslint.configs.recommended, reactHooks.configs.flat.recommended],
  },
  {
    files: ['{bench,dev,scripts,src,webview}/**/*.{ts,mts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Interfaces declare callbacks in method syntax, which this rule mistakes for users of `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['webview/**/*.ts'],
    languageOptions: { parserOptions: { project: ['webview/tsconfig.json'] } },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      ...restrictImports(SHARED_IMPORT_RESTRICTIONS),
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((property) => ({ ...property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', ...WEB_BRANCHES, ...COLOR_LITERALS],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ...WEB_BRANCHES] } },
  Object.keys(ALLOWED_IMPORTS).map(createLayerConfig),
  {
    files: ['src/device/native/**'],
    rules: restrictImports([TOOLING_IMPORTS, createLayerRestriction('device')]),
  },
  {
    files: ['{bench,dev,scripts,webview}/**/*.{ts,mts,tsx}'],
    rules: restrictImports([NATIVE_ADAPTER_IMPORTS, NATIVE_PACKAGE_IMPORTS]),
  },
);
