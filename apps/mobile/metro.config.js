const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The dependencies are hoisted, and the domain is a sibling workspace.
  watchFolders: [path.resolve(__dirname, '../../node_modules'), path.resolve(__dirname, '../../packages')],
  // Vite runs beside Metro, and its short-lived cache directories crash Metro's file watcher.
  resolver: { blockList: [/[/\\]\.vite(-temp)?([/\\]|$)/] },
});
