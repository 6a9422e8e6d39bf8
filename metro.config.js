const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readFileSync } = require('node:fs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache is shared by every checkout on a machine, and ignores Babel's settings.
  cacheVersion: ['./babel.config', './tools/reactCompiler']
    .map(file => readFileSync(require.resolve(file), 'utf8'))
    .join(),
});
