const { basename, join, sep } = require('node:path');

const FOLDERS = ['app', 'features', 'shared'].map(name =>
  join(__dirname, '../src', name, sep),
);

/** While rendering, these call something whose answer changes, and the compiler would keep the first. */
const LEFT_OUT = ['SaveViewSheet.tsx', 'useReading.ts'];

/** Babel's settings for the React Compiler, shared by Metro, Vite and Jest. */
module.exports = {
  test: (file = '') =>
    FOLDERS.some(folder => file.startsWith(folder)) &&
    !LEFT_OUT.includes(basename(file)),
  plugins: [require.resolve('babel-plugin-react-compiler')],
};
