import { createMemoryStorage } from './createMemoryStorage';

it('stores nothing of a write that has a value over maxValueBytes in UTF-8', async () => {
  const storage = createMemoryStorage();
  storage.maxValueBytes = 5;

  const write = storage.multiSet([
    ['short', 'abc'],
    ['long', '点呼'],
  ]);

  await expect(write).rejects.toThrow('"long" exceeds maxValueBytes');
  expect(await storage.getAllKeys()).toEqual([]);
});

it('keeps the stored value when a write fails', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('key', 'old');
  storage.shouldFailWrites = true;

  await expect(storage.setItem('key', 'new')).rejects.toThrow('Storage write failed');
  expect(await storage.getItem('key')).toBe('old');
});
