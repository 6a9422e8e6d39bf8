const reactCompiler = require('./tools/reactCompiler');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    // Must stay first.
    reactCompiler,
    {
      plugins: [
        // parse5 uses `export * as`, which the preset leaves alone.
        '@babel/plugin-transform-export-namespace-from',
        // Must stay last.
        'react-native-worklets/plugin',
      ],
    },
  ],
};
