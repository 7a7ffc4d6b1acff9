import { createBufferedStorage } from '../bufferedStorage';

/** The device has room for `maxItemCount` keys, and a write past that fails. */
function createStorage(maxItemCount: number) {
  const device = { items: new Map<string, string>(), writtenValues: [] as string[], maxItemCount };
  const storage = createBufferedStorage({
    getItem: async (key) => device.items.get(key) ?? null,
    getAllKeys: async () => [...device.items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => device.items.delete(key)),
    async setItem(key, value) {
      if (device.items.size >= device.maxItemCount) throw new Error('The disk is full');
      device.items.set(key, value);
      device.writtenValues.push(value);
    },
  });
  return { device, storage };
}

test('reads a value whose write has failed', async () => {
  const { storage } = createStorage(0);

  await storage.setItem('key', 'value');

  expect(await storage.getItem('key')).toBe('value');
  expect(await storage.getAllKeys()).toEqual(['key']);
});

test('retries writes in order, and merges only consecutive ones of a key', async () => {
  const { device, storage } = createStorage(0);
  await storage.setItem('chunk', 'chunk 1');
  await storage.setItem('chunk', 'chunk 2');
  await storage.setItem('record', 'record 1');
  await storage.setItem('chunk', 'chunk 3');

  device.maxItemCount = Infinity;
  await storage.flushChanges();

  expect(device.writtenValues).toEqual(['chunk 2', 'record 1', 'chunk 3']);
});

test('lets a removal free the space that an earlier write waits for', async () => {
  const { device, storage } = createStorage(1);
  await storage.setItem('old', 'value');
  await storage.setItem('new', 'value');

  await storage.multiRemove(['old']);

  expect([...device.items.keys()]).toEqual(['new']);
});

test('never stores a failed write whose key was removed', async () => {
  const { device, storage } = createStorage(0);
  await storage.setItem('key', 'value');

  device.maxItemCount = Infinity;
  await storage.multiRemove(['key']);

  expect(device.writtenValues).toEqual([]);
});
