import { notifyManager } from '@tanstack/react-query';
import { act } from 'react';

// Responses of the real server arrive between a test's steps, outside the testing library's `act` scopes.
notifyManager.setNotifyFunction((notify) => (globalThis.IS_REACT_ACT_ENVIRONMENT ? act(notify) : notify()));

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: () => crypto.randomUUID(),
  getRandomBytes: (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount)),
}));
jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageCode: 'zh' }];
  return { getLocales, useLocales: getLocales };
});
