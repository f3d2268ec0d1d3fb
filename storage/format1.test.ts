import {MemoryStorage} from 'dev/fakes/MemoryStorage';
import {Store} from 'storage/store';
import format1Values from 'tests/fixtures/storageFormat1.json';
import {STORE_DEFINITIONS, writeFormat1Values} from 'tests/storedState';

it.each(Object.keys(format1Values))('opens %s of format 1 whole', async key => {
  const storage = new MemoryStorage();
  writeFormat1Values(storage);
  const definition = STORE_DEFINITIONS.find(candidate => candidate.key === key);

  expect(await new Store(storage, definition).loadValue()).toMatchObject(format1Values[key].value);
});
