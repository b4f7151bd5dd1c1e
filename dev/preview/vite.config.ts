import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';
import svgr from 'vite-plugin-svgr';

// Libraries ship browser versions of their native modules. The app has none.
const extensions = ['.web', ''].flatMap(platform =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map(kind => platform + kind),
);

/** Reanimated learns what an animated style depends on from its Babel plugin. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: 'react-native-reanimated',
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
});

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    worklets(),
    svgr({include: '**/*.svg', svgrOptions: {native: true}}),
    react(),
  ],
  define: {
    global: 'globalThis',
    __DEV__: process.env.NODE_ENV !== 'production',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
    // With Vite's own list, moment's locales register with a second copy of moment.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {minify: false, reportCompressedSize: false},
});
