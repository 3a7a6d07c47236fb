// Nothing in a child has decorators, and Sucrase starts far sooner than Babel.
require('sucrase/register/js');
require('./serveTasks').serveTasks();
