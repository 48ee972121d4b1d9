import 'react-native-gesture-handler/jestSetup';

// jest-expo leaves the network stubbed.
globalThis.XMLHttpRequest = globalThis.realNetwork.XMLHttpRequest;
globalThis.fetch = async (...request) => {
  const response = await globalThis.realNetwork.fetch(...request);
  // Firestore takes only arrays made inside Jest's sandbox, and Node's fetch parses outside it.
  response.json = async () => JSON.parse(await response.text());
  return response;
};

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
