require('./compiler/build').updateBuild();
require('./build/restore').runRestore();
