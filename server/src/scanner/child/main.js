// Nothing in a child has decorators, and Sucrase starts far sooner than Babel.
process.env.SUCRASE_OPTIONS = JSON.stringify({
  transforms: ['imports'],
  disableESTransforms: true,
});
require('sucrase/register/js');
require('./serveTasks').serveTasks();
