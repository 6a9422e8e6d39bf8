export * from './colors';
export * from './metrics';
export * from './stylesHook';
export * from './ThemeProvider';
export { fonts } from '../../platform/fonts';
