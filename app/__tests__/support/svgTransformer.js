const {transform} = require('@svgr/core');
const babel = require('babel-jest').createTransformer();

/** Makes an imported `.svg` a component, as Metro does. */
module.exports = {
  getCacheKey: babel.getCacheKey,
  process: (svg, path, options) =>
    babel.process(
      transform.sync(svg, {native: true, plugins: ['@svgr/plugin-jsx']}),
      path,
      options,
    ),
};
