// Lets Node load the project's `import`s and decorators with no build step. It
// reaches beyond server/, since contract/, the tests and dev/ need it too.
require('@babel/register')({
  cwd: __dirname,
  extensions: ['.js'],
  ignore: [/[\\/]node_modules[\\/]/],
});
