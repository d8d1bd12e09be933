/* eslint-disable @react-native/no-deep-imports -- React Native exposes these only as globals. */
/** Replaces Node's web globals with the ones that React Native installs on a phone. */
const {AbortController, AbortSignal} = require('abort-controller/dist/abort-controller');

Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  WebSocket: require('react-native/Libraries/WebSocket/WebSocket').default,
});
