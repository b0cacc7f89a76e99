import 'react-native-gesture-handler/jestSetup';

import { onlineManager } from '@tanstack/react-query';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-image-manipulator', () => require('./mockImageManipulator'));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: false,
    assets: [{ uri: 'file:///gallery/photo.jpg', width: 1200, height: 1600 }],
  })),
}));
jest.mock('expo-network', () => require('./mockNetwork'));
jest.mock('socket.io-client', () => require('./mockSocket'));

// FlashList renders no rows until it has measured itself.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

beforeEach(() => {
  onlineManager.setOnline(true);
});
