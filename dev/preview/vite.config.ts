import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';
import svgr from 'vite-plugin-svgr';

// Libraries ship browser versions of their native modules. The app has none.
const extensions = ['.web', ''].flatMap(platform =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map(kind => platform + kind),
);

/** Chromium reuses the code that it compiled for a classic script, but compiles a module at each start. */
const classicScript: Plugin = {
  name: 'classic-script',
  apply: 'build',
  transformIndexHtml: html =>
    html.replace('type="module" crossorigin', 'defer'),
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    svgr({include: '**/*.svg', svgrOptions: {native: true}}),
    react(),
    classicScript,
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
  build: {
    cssCodeSplit: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      // A classic script has neither, and moment's locales look for `require` before they call it.
      transform: {
        define: {'import.meta': '{}', 'typeof require': '"function"'},
      },
      // One bundle, as on a phone, so that a screen also opens for the first time offline.
      output: {codeSplitting: false, format: 'iife', strict: true},
    },
  },
});
