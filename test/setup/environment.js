const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let canvasKitPromise;

/** Skia's Jest mock computes paths with the real CanvasKit, which it expects as a global. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
