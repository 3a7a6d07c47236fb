// Nothing here has decorators, and Sucrase starts far sooner than Babel.
require('sucrase/register/js');

const { readDocument } = require('./readDocument');

require('workerpool').worker({ readDocument });
