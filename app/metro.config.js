const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The `react-native` field of @libp2p/utils selects a module that imports node:os, and its
// `browser` field selects the portable one.
config.resolver.resolverMainFields = ['browser', 'react-native', 'main'];

module.exports = config;
