const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaults.resolver;
const {minifierConfig} = defaults.transformer;

module.exports = mergeConfig(defaults, {
  // core and the hoisted packages are in the workspace root.
  watchFolders: [path.resolve(__dirname, '..')],
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
    // Hermes reads UTF-8, where an Arabic letter takes two bytes and not six.
    minifierConfig: {
      ...minifierConfig,
      output: {...minifierConfig.output, ascii_only: false},
    },
  },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
});
