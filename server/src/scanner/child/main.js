// Nothing in a child has decorators, and Sucrase starts far sooner than Babel.
process.env.SUCRASE_OPTIONS = JSON.stringify({
  transforms: ['imports'],
  disableESTransforms: true,
});
require('sucrase/register/js');
require('./serveTasks').serveTasks();

if (process.argv.includes('--load-readers')) {
  require('./readFile');
  require('../../reading/headers/readAudioHeader');
  require('../../reading/headers/readVideoHeader');
}
