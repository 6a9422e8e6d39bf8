const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { globSync, readFileSync } = require('node:fs');

// A require that Metro inlines runs at every use, which in the HTML parser is every character.
const parserFiles = globSync(`${__dirname}/node_modules/parse5/dist/**/*.js`);
const blockList = Object.fromEntries(parserFiles.map(file => [file, true]));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache is shared by every checkout on a machine, and ignores Babel's settings.
  cacheVersion: ['./babel.config', './tools/reactCompiler']
    .map(file => readFileSync(require.resolve(file), 'utf8'))
    .join(),
  transformer: {
    getTransformOptions: async () => ({
      transform: { inlineRequires: { blockList } },
    }),
  },
});
