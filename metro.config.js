const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Matches a directory at the project root, but not a package's directory of the same name. */
function createDirectoryPattern(name) {
  const escapedPath = path.join(__dirname, name).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/].*)?$`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ['output', 'server'].map(createDirectoryPattern) },
});
