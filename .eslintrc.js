const { readdirSync } = require('node:fs');
const { join } = require('node:path');

/** The folders of `src` that each layer may import, besides its own. */
const layers = {
  app: ['features', 'shared', 'platform', 'i18n', 'core'],
  features: ['shared', 'platform', 'i18n', 'core'],
  shared: ['platform', 'i18n', 'core'],
  platform: ['i18n', 'core'],
  i18n: ['core'],
  core: [],
};

/** Each folder of the core may import only those before it. */
const coreOrder = [
  'model',
  'text',
  'github',
  'store',
  'query',
  'alerts',
  'sync',
  'summary',
  'transfer',
  'migrations',
  'tracker',
];

const zones = [
  ...coreOrder.map((folder, index) => ({
    target: `src/core/${folder}`,
    from: 'src/core',
    except: ['ports.ts', ...coreOrder.slice(0, index + 1)],
    message: `The core's imports run one way: ${coreOrder.join(' < ')}.`,
  })),
  ...Object.entries(layers).map(([layer, allowed]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowed],
    message: 'Imports run one way: app > features > shared > core.',
  })),
  ...readdirSync(join(__dirname, 'src/features')).map(feature => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
    message:
      'A feature never reaches into another. Move what they share to src/shared.',
  })),
  {
    target: ['src', 'index.js'],
    from: ['tools', 'bench', 'web', 'e2e', '__tests__'],
    message: 'Tools and tests stay out of the app.',
  },
];

// Node and browsers have these, so no test would notice.
const notInHermes = 'Hermes lacks it.';
const missingProperties = [
  ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({ property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
  ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' })),
].map(entry => ({ ...entry, message: notInHermes }));
const missingGlobals = [
  ...['structuredClone', 'crypto'].map(name => ({
    name,
    message: notInHermes,
  })),
  ...['URL', 'URLSearchParams'].map(name => ({
    name,
    message:
      "React Native's is not standard. Import it from whatwg-url-minimum.",
  })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    'dist/',
    'test-results/',
    'coverage/',
    'android/',
    'ios/',
    'vendor/',
    '!.eslintrc.js',
  ],
  settings: {
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.mts', '.js', '.mjs'] },
    },
  },
  rules: {
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    'no-empty': 'error',
    // `void promise` says that nothing waits for it.
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts', '*.mjs'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['*.mts'], rules: { 'no-undef': 'off' } },
    {
      files: ['tools/**', 'bench/**', 'bin/**'],
      env: { node: true, es2022: true },
    },
    { files: ['tools/jest/**'], env: { jest: true } },
    {
      files: ['src/**', 'index.js'],
      rules: {
        'no-restricted-properties': ['error', ...missingProperties],
        'no-restricted-globals': ['error', ...missingGlobals],
      },
    },
    {
      files: ['src/core/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: [
                  'react',
                  'react-*',
                  '@react-*/*',
                  '@notifee/*',
                  '@tanstack/react-*',
                  '@shopify/*',
                  'i18next',
                ],
                message:
                  'The core is plain TypeScript: it runs with no screen mounted.',
              },
            ],
          },
        ],
      },
    },
  ],
};
