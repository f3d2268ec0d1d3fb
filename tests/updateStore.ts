/** Merges `changes` into a record store, or appends them to a list store. */
export function updateStore(services, definition, changes) {
  return services
    .getStore(definition)
    .updateValue(value => (Array.isArray(value) ? [...value, ...changes] : {...value, ...changes}));
}

/** Makes every later write of `definition` fail, as on a full disk. */
export function rejectStoreWrites({storage}, definition) {
  const setItem = storage.setItem.bind(storage);
  storage.setItem = (key, value) =>
    key === definition.key ? Promise.reject(new Error('disk is full')) : setItem(key, value);
}
