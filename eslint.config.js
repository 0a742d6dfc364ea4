const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Each layer may import only the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'services', 'storage'];

const DEV_IMPORT = { regex: '(^|/)dev/', message: 'Only dev/, tests and benchmarks import dev/.' };
const SERVER_IMPORT = { regex: '^@functions/', message: 'Share code through contracts/.' };
const APP_IMPORT = { regex: '^@/(?!i18n/locales/)', message: 'Share code through contracts/.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORT, ...patterns] },
      ],
    },
  };
}

function restrictLayerImports(layer, layerIndex) {
  const patterns = APP_LAYERS.slice(0, layerIndex).map((upperLayer) => ({
    regex: `^(@|(\\.\\./)*\\.\\.)/${upperLayer}/`,
    message: `${layer}/ must not import ${upperLayer}/.`,
  }));
  if (layerIndex < APP_LAYERS.indexOf('hooks')) {
    patterns.push({
      regex: '^(@|(\\.\\./)*\\.\\.)/(services|storage)/',
      allowTypeImports: true,
      message: 'Components reach services and storage through hooks/.',
    });
  }
  return restrictImports([`src/${layer}/**/*.{ts,tsx}`], [SERVER_IMPORT, ...patterns]);
}

module.exports = defineConfig([
  globalIgnores(['.local', '**/.expo', '**/dist', 'dev/functions/lib', 'android', 'ios']),
  expoConfig,
  {
    rules: {
      // tsc checks these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@contracts,@functions}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    plugins: expoConfig.find((config) => config.plugins?.['@typescript-eslint']).plugins,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.ts', '{src,modules}/**/*.{ts,tsx}'], [SERVER_IMPORT]),
  ...APP_LAYERS.map(restrictLayerImports),
  restrictImports(['contracts/**/*.ts'], [SERVER_IMPORT, APP_IMPORT]),
  restrictImports(['functions/**/*.ts'], [APP_IMPORT]),
  restrictImports(['{console,plugins,scripts}/**/*.{ts,tsx}'], []),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/constants/**'],
    plugins: { i18next },
    rules: {
      'no-console': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'title',
              'label',
              'description',
              'message',
              'placeholder',
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
            ],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]',
          message: 'Use the Start and End properties, which mirror in right-to-left layouts.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from src/constants/.',
        },
      ],
    },
  },
]);
