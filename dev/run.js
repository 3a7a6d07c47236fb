// `node dev/run.js <script> [arguments]` compiles one of the project's tools and runs it.
const { compileScripts } = require('./compileScripts');

// The script finds its own arguments where Node would have put them.
const [script] = process.argv.splice(2, 1);

process.setSourceMapsEnabled(true);
compileScripts([script]).then(([compiled]) => require(compiled));
