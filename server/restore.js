require('./register');
require('./src/backup/runRestore').runRestore();
