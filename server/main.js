// Each source on a hung share keeps a file thread, and Node starts only four.
process.env.UV_THREADPOOL_SIZE ??= '16';

require('./compiler/build').updateBuild();
require('./build/server').runServer();
