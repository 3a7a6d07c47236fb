const fs = require('node:fs');
const { SourceMap } = require('node:module');
const path = require('node:path');
const memoize = require('lodash/memoize');

const COMPILED_PLACE = /[^\s(]*(\.dev[\\/]builds\S+?\.js):(\d+):(\d+)/g;

const sourceMapOf = memoize(file =>
  fs.existsSync(`${file}.map`)
    ? new SourceMap(JSON.parse(fs.readFileSync(`${file}.map`)))
    : null,
);

/**
 * Turns each `file:line:column` of compiled code in a report into its place in
 * the source. With --enable-source-maps, every test file would read the maps,
 * which takes most of a second, whether it failed or not.
 */
const withSourcePlaces = report =>
  report.replace(COMPILED_PLACE, (place, file, line, column) => {
    const origin = sourceMapOf(file)?.findOrigin(Number(line), Number(column));
    if (!origin?.fileName) {
      return place;
    }
    const source = path.join(path.dirname(file), origin.fileName);
    return `${source}:${origin.lineNumber}:${origin.columnNumber}`;
  });

module.exports = { withSourcePlaces };
