require('../../../register');
require('./serveTasks').serveTasks();
