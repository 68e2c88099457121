const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** For each layer of src/, the layers that it may import. Only an entry point imports platform/. */
const ALLOWED_LAYER_IMPORTS = {
  app: ['screens', 'components', 'session', 'storage', 'services', 'domain'],
  screens: ['components', 'session', 'storage', 'services', 'domain'],
  components: ['session', 'services', 'domain'],
  session: ['storage', 'services', 'domain'],
  storage: ['services', 'domain'],
  platform: ['services', 'domain'],
  services: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const SHIPPED_FILES = ['index*.ts', 'src/**', 'modules/**'];
const TEST_FILES = ['**/*.test.*'];
const EXTENSION_MESSAGE = 'It fails in an app extension, where the shared screens also run.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'The app makes no network calls.';

const RAW_TEXT_RESTRICTION = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
  message: 'A phone renders a string only inside Text. The browser preview accepts it anywhere.',
};
const SCROLL_VIEW_RESTRICTIONS = [
  'ImportDeclaration[source.value="react-native"] > ImportSpecifier[imported.name="ScrollView"]',
  'JSXOpeningElement[name.name="LegendList"]:not(:has(JSXAttribute[name.name="renderScrollComponent"]))',
].map((selector) => ({
  selector,
  message:
    "Use Gesture Handler's ScrollView. On Android, React Native's ends the held notes when it scrolls.",
}));

module.exports = defineConfig([
  globalIgnores([
    '**/build',
    '**/dist',
    '**/generated',
    '**/.expo',
    'ios',
    'android',
    'src/storage/migrations',
  ]),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          distinctGroup: false,
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './modules', './index.ts', './index.plugin.ts'], from: './dev' },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ object: 'globalThis', property, message: NETWORK_MESSAGE })),
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', RAW_TEXT_RESTRICTION] },
  },
  {
    // The screens that show keys.
    files: ['src/screens/{play,edit,tuning,anatomy,library}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', RAW_TEXT_RESTRICTION, ...SCROLL_VIEW_RESTRICTIONS] },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/platform/**', 'src/app/standalone/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: [
                'Dimensions',
                'useWindowDimensions',
                'Alert',
                'Modal',
                'AppState',
                'Linking',
                'Share',
              ],
              message: EXTENSION_MESSAGE,
            },
            ...[
              'react-native-screens',
              '@react-navigation/bottom-tabs',
              '@react-navigation/native-stack',
            ].map((name) => ({ name, message: EXTENSION_MESSAGE })),
          ],
          patterns: [
            { group: ['expo', 'expo-*', 'expo/*'], message: 'Reach the platform through Services.' },
          ],
        },
      ],
    },
  },
]);
