require('./register');
require('./src/runServer').runServer();
