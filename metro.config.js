const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cargo's output is large and changes on each build, so the watcher skips it.
config.resolver.blockList.push(/(^|[\\/])server[\\/]target([\\/]|$)/);

module.exports = config;
