module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod re-exports namespaces, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      presets: [
        [
          'module:@react-native/babel-preset',
          // Told no version, Babel copies its newer helpers into every file.
          {enableBabelRuntime: require('@babel/runtime/package.json').version},
        ],
      ],
    },
  },
};
