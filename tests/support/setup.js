jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// When it loads, @exodus/bytes takes a global Buffer to mean that TextDecoder is Node's, whereas
// jest-expo installs Expo's. A device has no Buffer, so the library is loaded as it is there.
const nodeBuffer = globalThis.Buffer;
delete globalThis.Buffer;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
