const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

function createDirectoryPattern(relativePath) {
  const directory = path.join(__dirname, relativePath) + path.sep;
  return new RegExp(`^${directory.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

const config = getDefaultConfig(__dirname);

// The domain package would otherwise resolve second copies of zod and moment from the server.
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...['server/node_modules', 'server/.data', 'web', 'screenshots', 'test-results'].map(
    createDirectoryPattern,
  ),
];
// The preview loads CanvasKit and SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// Babel's module transform, as in React Native's own defaults and in Jest. Expo's adds a getter for
// every export, about 0.25 MB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
