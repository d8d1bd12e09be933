const DEV_CODE = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Shipped code must not import dev/ or test/.',
};
const ENTRY_ONLY = {
  group: ['**/Compat/**', '@env'],
  message: 'Only index.js imports lib/Compat and @env.',
};
const REACT = {
  group: ['react', 'react-*', '@react-*', '@notifee/*', '**/components/**', '**/styles/**'],
  message: 'Outside lib/Compat, lib/ must load in plain Node.',
};
const SERVICES = {group: ['**/Services/**'], message: 'This layer is below lib/Services.'};
const APIS = {group: ['**/Apis/**'], message: 'Only lib/Services imports lib/Apis.'};
const STORAGE = {group: ['**/Storage/**'], message: 'Only lib/Services imports lib/Storage.'};

const restrictImports = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns: [DEV_CODE, ...patterns]}]},
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['.data/', 'android/', 'build/', 'ios/', 'vendor/', '!.*.js'],
  reportUnusedDisableDirectives: true,
  rules: {
    // Device protocols pack flags into bytes.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint/eslint-plugin'],
      rules: {'@typescript-eslint/no-explicit-any': 'error', 'no-undef': 'off'},
    },
    {
      files: ['lib/**', 'dev/**/*.ts'],
      excludedFiles: ['*.tsx'],
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
    },
    {files: ['App.tsx', 'index.js', 'components/**', 'lib/**'], rules: {'no-console': 'error'}},
    {
      files: ['App.tsx', 'components/**'],
      rules: {'react-native/no-color-literals': 'error', 'react/jsx-no-literals': 'error'},
    },
    restrictImports(['index.js']),
    restrictImports(['App.tsx', 'components/**', 'styles/**'], ENTRY_ONLY, APIS, STORAGE),
    restrictImports(['lib/Services/**'], ENTRY_ONLY, REACT),
    restrictImports(['lib/Apis/**'], ENTRY_ONLY, REACT, SERVICES, STORAGE),
    restrictImports(['lib/Storage/**'], ENTRY_ONLY, REACT, SERVICES, APIS),
    restrictImports(['lib/Helpers/**'], ENTRY_ONLY, REACT, SERVICES, APIS, STORAGE),
    restrictImports(['types/**'], ENTRY_ONLY, SERVICES, APIS, STORAGE),
    restrictImports(['lib/Compat/**'], SERVICES, APIS, STORAGE),
  ],
};
