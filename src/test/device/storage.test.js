import {mockStorage, startPhone} from './support/startPhone';

test('years of records can be read and removed on an older Android', async () => {
  const keys = Array.from({length: 2345}, (_, day) => `records/${day}`);
  const items = new Map(keys.map(key => [key, `rows of ${key}`]));
  startPhone('android');
  mockStorage(items);
  const {storage} = require('../../device/storage');

  expect(await storage.getMany(keys)).toEqual(Object.fromEntries(items));
  await storage.removeMany(keys);
  expect(items.size).toBe(0);
});
