import {useState} from 'react';

/** Wraps `action` for a control that shows whether it is running. */
export function useBusyAction<Result>(
  action: () => Promise<Result>,
): [isBusy: boolean, runAction: () => Promise<Result>] {
  const [isBusy, setIsBusy] = useState(false);

  function runAction(): Promise<Result> {
    setIsBusy(true);
    return action().finally(() => setIsBusy(false));
  }

  return [isBusy, runAction];
}
