import { nativeServices } from '.';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('./camera/camera', () => ({}));
jest.mock('./speech/speechInput', () => ({}));

const { clock, storage } = nativeServices;

test('storage keeps a value until it is removed', async () => {
  await storage.setItem('cart', '{}');
  expect(await storage.getItem('cart')).toBe('{}');
  expect(await storage.getAllKeys()).toEqual(['cart']);
  await storage.removeItem('cart');
  expect(await storage.getItem('cart')).toBeNull();
});

test('the clock returns the current time', () => {
  jest.useFakeTimers({ now: new Date('2027-04-01T00:00:00Z') });
  expect(clock.getDate().toISOString()).toBe('2027-04-01T00:00:00.000Z');
});
