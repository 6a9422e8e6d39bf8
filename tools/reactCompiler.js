const { basename, join, sep } = require('node:path');

const FOLDERS = ['app', 'features', 'shared'].map(name =>
  join(__dirname, '../src', name, sep),
);

/** It calls a form's `watch`, whose first result the compiler would keep. */
const LEFT_OUT = 'SaveViewSheet.tsx';

/** Babel's settings for the React Compiler, shared by Metro, Vite and Jest. */
module.exports = {
  test: (file = '') =>
    FOLDERS.some(folder => file.startsWith(folder)) &&
    basename(file) !== LEFT_OUT,
  plugins: [require.resolve('babel-plugin-react-compiler')],
};
