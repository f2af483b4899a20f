import {DeviceEventEmitter, NativeModules} from 'react-native';

import {fakeTrackPlayer} from './fakeTrackPlayer';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

NativeModules.TrackPlayerModule = fakeTrackPlayer.nativeModule;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fakeTrackPlayer.restart();
});

afterEach(() => {
  fakeTrackPlayer.EVENT_NAMES.forEach((name) =>
    DeviceEventEmitter.removeAllListeners(name),
  );
});
