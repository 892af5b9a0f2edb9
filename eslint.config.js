const js = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const PRODUCT_SOURCE = [
  'index.js',
  'routes.js',
  'routes.web.js',
  'app',
  'components',
  'lib',
  'rules',
  'server',
];

// Imports run one way: app → components → lib → rules, and server → rules.
const FORBIDDEN_IMPORTS = [
  { target: PRODUCT_SOURCE, from: ['dev', 'test', 'bench', 'scripts'] },
  {
    target: ['index.js', 'routes.js', 'routes.web.js', 'app', 'components', 'lib', 'rules'],
    from: 'server',
  },
  { target: ['components', 'lib', 'rules', 'server'], from: 'app' },
  { target: ['lib', 'rules', 'server'], from: 'components' },
  { target: ['rules', 'server'], from: 'lib' },
];

// A server directory may import only those before it, so features cannot form a cycle.
const SERVER_LAYERS = `
  core http accounts messages activity venues staff events menu passTypes checkout promoters passes
  stockAlerts transfers upgrades occupancy doorSales waitlist tables orders guestlist scans wallet
  discovery receipts sales reports privacy`
  .trim()
  .split(/\s+/)
  .map((directory) => `server/${directory}`);

const SERVER_LAYER_IMPORTS = SERVER_LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: SERVER_LAYERS.slice(index + 1),
}));

module.exports = [
  { ignores: ['**/dist/', '**/build/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  ...expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...FORBIDDEN_IMPORTS, ...SERVER_LAYER_IMPORTS] },
      ],
      // The resolver does not read package exports; Node and Metro report a missing package.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/named': 'error',
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['{server,dev/server,test,bench,scripts}/**', '**/*.config.js', 'metro.shared.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
];
