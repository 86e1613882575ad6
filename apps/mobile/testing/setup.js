require('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The router's test library swaps in this mock, which lacks hooks that the kit uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('expo-file-system', () => require('./phone').fileSystem);
jest.mock('expo-image-manipulator', () => require('./phone').manipulator);
jest.mock('expo-image-picker', () => require('./phone').picker);
jest.mock('expo-notifications', () => require('./phone').notifications);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('socket.io-client', () => ({ io: () => require('./server').socket }));

// As on a phone, this is in place before axios loads.
global.FormData = require('react-native/Libraries/Network/FormData').default;
// Before the app makes its HTTP client.
require('./server');

beforeEach(() => require('./phone').reset());
