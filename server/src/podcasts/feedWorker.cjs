const { parentPort, workerData } = require('node:worker_threads');

// Nothing here has decorators, and Sucrase starts far sooner than Babel.
require('sucrase/register/js');

const { readFeed } = require('./readFeed');

parentPort.postMessage(readFeed(workerData.text, workerData.feedUrl));
