const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const globals = require('globals');

const TESTS = ['**/*.test.*', 'tests/**'];

const ban = (message, ...group) => ({ message, group });
const DEV = ban('Only tests import dev/.', '**/dev/**', '@leafwall/dev*');
const FRONTEND = ban('Share code through core/.', '**/frontend/**');
const BACKEND = ban('Share code through core/.', '**/backend/**');
const PLATFORMS = ban('core/ is pure.', '/node:*', '/react*', '/expo*');
const FIREBASE = {
  message: 'Firebase stays in its adapters.',
  regex: '^firebase(-admin|-functions)?(/|$)',
};
const imports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

// Tests run on Node, which has all of these. A phone would crash on them.
const message = 'Hermes, the JavaScript engine of the phone, lacks this.';
const missingFrom = (object, ...names) => names.map((property) => ({ object, property, message }));
const hermes = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'formatToParts', message },
    ...missingFrom('Object', 'groupBy'),
    ...missingFrom('Map', 'groupBy'),
    ...missingFrom('Array', 'fromAsync'),
    ...missingFrom('Intl', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'),
    ...missingFrom('Intl', 'Segmenter', 'Locale'),
  ],
  'no-restricted-globals': [
    'error',
    ...['FinalizationRegistry', 'WebAssembly', 'Iterator', 'Buffer'].map((name) => ({
      name,
      message,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      // Iterator helpers, such as map.values().filter(...)
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
      message,
    },
    { selector: 'Property[key.name=/^(signDisplay|compactDisplay|notation)$/]', message },
  ],
};

module.exports = [
  { ignores: ['**/.expo/', '**/dist/', '**/android/', '**/ios/', '.data/', '.stage/'] },
  ...expo,
  prettier,
  {
    // This resolver reads packages' `exports` maps. It checks no types.
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/named': 'error',
      'import/no-unresolved': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['backend/**', 'training/**', 'dev/**', 'tests/**', '**/*.config.*'],
    languageOptions: {
      globals: globals.node,
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest' },
    },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  // Its packages are installed only by whoever trains the model.
  { files: ['training/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest, vi: false } } },
  { files: ['frontend/**', 'core/**'], ignores: TESTS, rules: hermes },
  imports(['core/**'], DEV, FRONTEND, BACKEND, FIREBASE, PLATFORMS),
  imports(['frontend/**'], DEV, BACKEND, FIREBASE),
  imports(['frontend/src/services/firebase/**'], DEV, BACKEND),
  imports(['backend/**'], DEV, FRONTEND),
  imports(['backend/services/**'], DEV, FRONTEND, FIREBASE),
];
