const headlessAreas =
  'core|store|query|alerts|fake-github|summary|text|native|support|tooling';
const headlessTests = `/__tests__/(${headlessAreas})/`;

// Packages that ship only ES modules or untranspiled React Native source.
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  'standard-navigation',
  'fast-check',
  'pure-rand',
  'gemoji',
  'markdown-it',
  'parse5',
  'sugar-high',
  'entities',
  'p-limit',
  'yocto-queue',
  'react-error-boundary',
  'whatwg-url-minimum',
];

const shared = {
  testRegex: '/__tests__/.*\\.test\\.tsx?$',
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'headless',
      testEnvironment: 'node',
      testRegex: `${headlessTests}.*\\.test\\.tsx?$`,
      transform: {
        '\\.(m?js|tsx?)$': [
          'babel-jest',
          { configFile: './tools/jest/babel.headless.js' },
        ],
      },
    },
    {
      ...shared,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testPathIgnorePatterns: ['/node_modules/', headlessTests],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tools/jest/nativeModules.js',
      ],
    },
  ],
};
