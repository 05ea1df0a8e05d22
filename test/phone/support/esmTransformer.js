const { transformSync } = require('esbuild');

// Much faster than Babel for packages that need only their ES modules and JSX converted.
module.exports = {
  process: (source) => ({
    code: transformSync(source, { format: 'cjs', loader: 'jsx', jsx: 'automatic' }).code,
  }),
};
