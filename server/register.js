// Lets Node load the project's `import`s and decorators with no build step. It
// reaches beyond server/, since contract/, the tests and dev/ need it too.
require('@babel/register')({
  cwd: __dirname,
  extensions: ['.js'],
  // There are no such files, and Babel would look for them once for each module.
  babelrc: false,
  browserslistConfigFile: false,
  // Source maps would stay in memory. Keeping the lines keeps stack traces right.
  sourceMaps: false,
  retainLines: true,
  ignore: [/[\\/]node_modules[\\/]/],
});

// Babel loads `debug` into a module cache of its own. Until Node's has it too,
// an ES module that imports it, such as music-metadata, gets an empty object.
require('debug');
