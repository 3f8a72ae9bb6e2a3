import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const WORKSPACES = [
  'mobile',
  'server',
  'backoffice',
  'planner',
  'rules',
  'locales',
  'dev',
  'preview',
  'test',
  'bench',
];
const ALLOWED_IMPORTS = {
  mobile: ['rules', 'locales'],
  server: ['planner', 'rules', 'locales', 'backoffice'],
  planner: ['rules'],
  backoffice: [],
  rules: [],
  locales: [],
};
const REACT_FILES = ['mobile/**/*.js', 'dev/preview/**/*.js', 'test/screens/**/*.js'];

function createImportBoundary([workspace, allowedWorkspaces]) {
  const forbidden = WORKSPACES.filter(
    (name) => name !== workspace && !allowedWorkspaces.includes(name),
  );
  const pattern = {
    regex: `^@perron/(${forbidden.join('|')})(/|$)|^(\\.\\./)+(dev|test|bench|\\w+/src)/`,
    message: `${workspace} may import only these workspaces: [${allowedWorkspaces.join(', ')}].`,
  };
  return {
    files: [`${workspace}/**/*.js`],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/', '**/test-results/']),
  js.configs.recommended,
  { ignores: REACT_FILES, languageOptions: { globals: globals.node } },
  {
    files: ['**/public/**/*.js', 'test/browser/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: REACT_FILES, extends: [expoConfig] },
  // The asset tools have their own package, which `npm ci` does not install.
  { files: ['mobile/tools/*.js'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['test/screens/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(createImportBoundary),
  {
    files: ['mobile/App.js', 'mobile/src/**/*.js'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['title', 'subtitle', 'label', 'message', 'placeholder', 'hint', 'aria-label'],
          },
          words: { exclude: [/^\P{L}+$/u] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Top|Bottom)?(Left|Right)/]',
          message: 'Use the Start or End style property, so that right-to-left layouts mirror.',
        },
        {
          selector: 'JSXText[value=/^ +$/], JSXExpressionContainer > Literal[value=" "]',
          message: 'A space between JSX children is a text node, which a View cannot render.',
        },
      ],
    },
  },
]);
