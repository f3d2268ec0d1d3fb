import {createContext, type PropsWithChildren, type ReactNode, use, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {SECOND_MS} from 'utils/duration';

const TOAST_DURATION_MS = {success: 3 * SECOND_MS, error: 7 * SECOND_MS};

interface Toast {
  kind: 'success' | 'error';
  message: string;
}

/** Null dismisses the current toast. */
type ShowToast = (toast: Toast | null) => void;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast>(() => undefined);

export function ToastProvider({children}: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return use(ShowToastContext);
}

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}
