const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@fortawesome/react-native-fontawesome',
  '@notifee',
  '@sayem314',
  'react-error-boundary',
  'uuid',
];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'unit',
      roots: ['<rootDir>/test/unit'],
      testEnvironment: 'node',
    },
    {
      displayName: 'native',
      roots: ['<rootDir>/test/native'],
      preset: '@react-native/jest-preset',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    },
  ],
};
