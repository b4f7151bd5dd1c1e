module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod re-exports namespaces, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  env: {
    // Screens load through `import()`, which Metro knows and Jest does not.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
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
