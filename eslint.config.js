import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Each folder may import only those after it. Folders in one list may not import each other. */
function oneWay(root, layers) {
  const paths = layers.map((layer) => [layer].flat().map((folder) => `${root}/${folder}`));
  return paths.flatMap((layer, depth) =>
    layer
      .map((target) => ({
        target,
        from: paths
          .slice(0, depth + 1)
          .flat()
          .filter((from) => from !== target),
      }))
      .filter(({ from }) => from.length > 0),
  );
}

const zones = [
  ...oneWay('.', ['demo', ['backend', 'frontend'], 'common']),
  ...oneWay('backend', [
    'commands',
    'routes',
    ['app/http', 'app/jobs'],
    'app/services',
    ['app/models', 'app/resources', 'app/printing'],
    ['app/events', 'app/mail', 'app/storage'],
    'app/support',
  ]),
  ...oneWay('frontend/src', [
    'navigation',
    ['core', 'owner', 'manager'],
    'features',
    'components',
    'hooks',
    'contexts',
    'sync',
    'services',
    ['styles', 'config'],
    'locales',
  ]),
];

export default [
  {
    ignores: [
      'data',
      'frontend/dist',
      'frontend/generated',
      'frontend/.expo',
      'frontend/ios',
      'frontend/android',
      'e2e/output',
    ],
  },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  { files: ['e2e/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['frontend/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: { ...globals.browser, __DEV__: 'readonly' },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    settings: { react: { version: 'detect' }, 'import/resolver': { node: { extensions: ['.js', '.jsx'] } } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['frontend/src/**/*.{js,jsx}'],
    ignores: ['frontend/src/styles/theme.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in the theme.' },
      ],
    },
  },
  { files: ['frontend/tests/**'], languageOptions: { globals: globals.jest } },
];
