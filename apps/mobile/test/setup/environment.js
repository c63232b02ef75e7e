const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKit;

/** Skia's own Jest environment would drop React Native's export conditions. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= loadCanvasKit();
    this.global.CanvasKit = await canvasKit;
  }
};
