const { transformSync } = require('esbuild');

/** Turns compiled library code into CommonJS, many times faster than the app's Babel preset. */
module.exports = {
  process: source => ({
    code: transformSync(source, { format: 'cjs', loader: 'jsx', jsx: 'automatic' }).code,
  }),
};
