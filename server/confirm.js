require('./register');
require('./src/backup/runConfirm').runConfirm();
