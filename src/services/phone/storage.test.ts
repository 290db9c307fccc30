import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads back what it stored', async () => {
  await storage.setItem('trips', '["Lisbon"]');

  expect(await storage.getItem('trips')).toBe('["Lisbon"]');
});
