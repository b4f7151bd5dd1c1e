import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import svgr from 'vite-plugin-svgr';

// Libraries ship browser versions of their native modules. The app has none.
const extensions = ['.web', ''].flatMap(platform =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map(kind => platform + kind),
);

export default defineConfig({
  root: import.meta.dirname,
  plugins: [svgr({include: '**/*.svg', svgrOptions: {native: true}}), react()],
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
  build: {
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    // One bundle, as on a phone, so that a screen also opens for the first time offline.
    rolldownOptions: {output: {codeSplitting: false}},
  },
});
