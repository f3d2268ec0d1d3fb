import {z} from 'zod';

import {MemoryStorage} from 'dev/fakes/MemoryStorage';
import {defineListStore, defineRecordStore} from 'storage/definition';
import {Store} from 'storage/store';

const RECORD = defineRecordStore('key', z.object({count: z.number().default(0), label: z.string().default('')}));
const LIST = defineListStore('key', z.number());

function createStorage(storedText?) {
  const storage = new MemoryStorage();
  if (storedText !== undefined) {
    storage.items.set('key', storedText);
  }
  return storage;
}

function incrementCount(value) {
  return {...value, count: value.count + 1};
}

it('writes the format version with the value', async () => {
  const storage = createStorage();

  await new Store(storage, RECORD).updateValue(incrementCount);

  expect(JSON.parse(storage.items.get('key'))).toEqual({version: 1, value: {count: 1, label: ''}});
});

it('applies overlapping updates in turn', async () => {
  const store = new Store(createStorage(), RECORD);

  await Promise.all([store.updateValue(incrementCount), store.updateValue(incrementCount)]);

  expect(store.getSnapshot().value.count).toBe(2);
});

it('keeps the valid fields of a record', async () => {
  const storage = createStorage('{"version": 1, "value": {"count": "many", "label": "kept"}}');

  expect(await new Store(storage, RECORD).loadValue()).toEqual({count: 0, label: 'kept'});
});

it('keeps the valid items of a list', async () => {
  expect(await new Store(createStorage('{"version": 1, "value": [1, "two", 3]}'), LIST).loadValue()).toEqual([1, 3]);
});

it.each(['{"version": 1, "val', '', 'null', '{"version": 2, "value": [1]}', '{"version": 1, "value": [1, "two"]}'])(
  'preserves the unreadable text %p under a backup key',
  async storedText => {
    const storage = createStorage(storedText);

    await new Store(storage, LIST).updateValue(() => [9]);

    expect(storage.items.get('key.backup.1')).toBe(storedText);
  },
);

it('does not overwrite an earlier backup', async () => {
  const storage = createStorage('second');
  storage.items.set('key.backup.1', 'first');

  await new Store(storage, LIST).loadValue();

  expect([storage.items.get('key.backup.1'), storage.items.get('key.backup.2')]).toEqual(['first', 'second']);
});

it('writes nothing over a value that it could not read', async () => {
  const storage = createStorage('{"version": 1, "value": [1]}');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
  const store = new Store(storage, LIST);

  await expect(store.updateValue(items => [...items, 2])).rejects.toThrow('read failed');

  expect(await store.loadValue()).toEqual([1]);
});

it('keeps the previous value when a write fails', async () => {
  const storage = createStorage('{"version": 1, "value": [1]}');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  const store = new Store(storage, LIST);

  await expect(store.updateValue(() => [])).rejects.toThrow('disk full');

  expect(store.getSnapshot().value).toEqual([1]);
});
