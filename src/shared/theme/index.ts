export * from './colors';
export * from './metrics';
export * from './stylesHook';
export * from './Themed';
export { fonts } from '../../platform/fonts';
