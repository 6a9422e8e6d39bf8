import { transformAsync } from '@babel/core';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const require = createRequire(import.meta.url);
const { test, plugins } = require('../tools/reactCompiler');

/** Animations learn what they depend on from the worklets plugin, in a browser as on a phone. */
function worklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: {
          include: /\.[jt]sx?$/,
          exclude:
            /node_modules\/(?!react-native-(gesture-handler|reanimated|worklets)\/)/,
        },
        code: /['"]worklet['"]|\buse(Animated\w+|DerivedValue)\(/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            [
              require.resolve('react-native-worklets/plugin'),
              { omitNativeOnlyData: true },
            ],
          ],
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  base: './',
  plugins: [
    rnw({ babel: file => (test(resolve(file)) ? { plugins } : {}) }),
    worklets(),
  ],
  optimizeDeps: { rolldownOptions: { plugins: [worklets()] } },
  resolve: {
    // Locales register with this copy of moment, not with the ES module that Vite prefers.
    alias: [{ find: /^moment$/, replacement: require.resolve('moment') }],
  },
  build: {
    outDir: resolve(import.meta.dirname, '../dist/web'),
    emptyOutDir: true,
    license: { fileName: 'licences.md' },
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
});
