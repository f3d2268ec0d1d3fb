import {useCallback, useEffect, useSyncExternalStore} from 'react';

import {useSaveAction} from 'hooks/useSaveAction';
import {useServices} from 'hooks/useServices';
import type {StoreDefinition} from 'storage/definition';
import type {StoreSnapshot} from 'storage/store';
import {logWarning} from 'utils/logger';

interface StoreHandle<Value> extends StoreSnapshot<Value> {
  /** Resolves to false, and tells the user, when the write fails. */
  updateValue: (computeValue: (previousValue: Value) => Value) => Promise<boolean>;
  /** Reads storage again after `status` was `error`. */
  loadValue: () => void;
}

export function useStore<Value>(definition: StoreDefinition<Value>): StoreHandle<Value> {
  const store = useServices().getStore(definition);
  const snapshot = useSyncExternalStore(store.subscribe, store.getSnapshot);
  const awaitSave = useSaveAction();

  const loadValue = useCallback(() => {
    store.loadValue().catch(error => logWarning(`read of ${definition.key} failed`, error));
  }, [store, definition]);
  useEffect(loadValue, [loadValue]);

  const updateValue = useCallback(
    (computeValue: (previousValue: Value) => Value) => awaitSave(store.updateValue(computeValue)),
    [store, awaitSave],
  );
  return {...snapshot, updateValue, loadValue};
}
