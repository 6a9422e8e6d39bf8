import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { startServices } from './src/app/services';

// The system may start the app for a background run or a notification's button, with no screen.
startServices();

// Loaded on demand, so that such a start spends no time on the screens' code.
AppRegistry.registerComponent(appName, () => require('./src/app/App').App);
