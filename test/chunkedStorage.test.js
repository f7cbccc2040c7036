import AsyncStorage from '@react-native-async-storage/async-storage';
import {chunkedStorage} from '../src/services/chunkedStorage';

test('a large value comes back whole, from well-formed rows under 1 MB', async () => {
  const value = `a${'🎲'.repeat(200_000)}${'東'.repeat(700_000)}`;
  await chunkedStorage.setItem('cache', value);

  expect((await chunkedStorage.getItem('cache')) === value).toBe(true);
  for (const row of Object.values(
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
  )) {
    expect(Buffer.byteLength(row)).toBeLessThan(1_000_000);
    expect(row.isWellFormed()).toBe(true);
  }
});

test('shrinking and then removing a value leaves no rows', async () => {
  await chunkedStorage.setItem('cache', 'x'.repeat(700_000));
  await chunkedStorage.setItem('cache', 'small');
  await chunkedStorage.removeItem('cache');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
