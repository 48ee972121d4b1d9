const { Agent } = require('node:http');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const Xhr = require('xhr2');
const loadServerSide = require('./loadServerSide.cjs');

// Firestore's stream breaks now and then on a reused connection.
Xhr.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

class XMLHttpRequest extends Xhr {
  send(body) {
    super.send(body || null);
  }
}

/** React Native's environment with a real network, so that the app can reach the emulators. */
module.exports = class extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.realNetwork = { fetch, XMLHttpRequest };
  }

  async setup() {
    await super.setup();
    this.global.serverSide = await loadServerSide();
  }
};
