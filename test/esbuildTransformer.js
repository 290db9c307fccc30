const { transformSync } = require('esbuild');

/** For code that needs nothing from the app's Babel preset, which is many times slower. */
module.exports = {
  process(source, sourcefile) {
    const options = sourcefile.endsWith('.ts')
      ? { loader: 'ts', sourcefile, sourcemap: 'inline' }
      : { loader: 'jsx', jsx: 'automatic' };
    return { code: transformSync(source, { format: 'cjs', ...options }).code };
  },
};
