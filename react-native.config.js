const { join } = require('node:path');
const app = require('./src/package.json');

// Autolinking reads only the root package.json, and the app's libraries are listed in src/.
const libraries = Object.keys(app.dependencies)
  .filter(name => name !== 'react-native')
  .map(name => [name, { root: join(__dirname, 'node_modules', name) }]);

module.exports = {
  project: { ios: { automaticPodsInstallation: true } },
  dependencies: Object.fromEntries(libraries),
};
