require('sucrase/register/js');

const { decodeText } = require('../core/decodeText');

require('workerpool').worker({ decodeText });
