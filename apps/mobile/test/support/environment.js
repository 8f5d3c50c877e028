const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** React Native's set-up replaces the network with mocks. This keeps Node's, to be put back. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetwork = { fetch, WebSocket, AbortController };
  }
};
