require('sucrase/register/js');

const { decodeText } = require('../reading/decodeText');

require('workerpool').worker({ decodeText });
