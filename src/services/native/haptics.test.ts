import { impactAsync, notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

beforeEach(() => jest.clearAllMocks());

test.each([
  ['confirmation', impactAsync, 'heavy'],
  ['budgetWarning', notificationAsync, 'warning'],
  ['refusal', notificationAsync, 'error'],
  ['budgetOver', vibrate, 400],
])('%s has its own vibration', (pattern, libraryFunction, expectedArgument) => {
  haptics.vibrate(pattern);
  expect(libraryFunction.mock.calls).toEqual([[expectedArgument]]);
});
