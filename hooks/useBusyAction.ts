import {useState} from 'react';

/** Wraps `action` for a button that is disabled while it runs. */
export function useBusyAction(action: () => Promise<unknown>): [isBusy: boolean, handlePress: () => Promise<void>] {
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await action().finally(() => setIsBusy(false));
  }

  return [isBusy, handlePress];
}
