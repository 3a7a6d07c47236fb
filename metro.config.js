const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Nothing in these ships in the app, so an import of one fails the bundle.
const NOT_THE_APP = ['.dev', 'bench', 'dev', 'relay', 'server', 'test'];

function everythingIn(folder) {
  const prefix = path.join(__dirname, folder, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: NOT_THE_APP.map(everythingIn) },
});
