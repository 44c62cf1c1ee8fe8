/* eslint-env jest */
const { configure } = require('@testing-library/react-native');

require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views, which do not exist under Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 180, height: 100 }),
}));

// Node 20 has no global WebSocket.
global.WebSocket = require('ws');

configure({ asyncUtilTimeout: 20_000 });

// Responses and socket events from the real server arrive at any time, outside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
