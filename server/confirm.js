require('./compiler/build').updateBuild();
require('./build/confirm').runConfirm();
