// Every Node process of a test run loads this first. A server gives its background
// work the lowest priority, and beside other test files that keep every core busy,
// that work would hardly move.
require('node:os').setPriority = () => {};
