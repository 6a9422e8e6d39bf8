const { join, sep } = require('node:path');

const FOLDERS = ['app', 'features', 'shared'].map(name =>
  join(__dirname, '../src', name, sep),
);

/** Babel's settings for the React Compiler, shared by Metro, Vite and Jest. */
module.exports = {
  test: (file = '') => FOLDERS.some(folder => file.startsWith(folder)),
  plugins: [require.resolve('babel-plugin-react-compiler')],
};
