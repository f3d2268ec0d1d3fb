import {useServices} from 'hooks/useServices';
import {useShowToast} from 'hooks/useToast';
import {logWarning} from 'utils/logger';
import type {WidgetKind} from 'widgets/catalog';

/** Returns a function that opens the launcher's prompt to add a widget, or null on a platform without one. */
export function usePinWidget(): ((kind: WidgetKind) => Promise<void>) | null {
  const {requestPin} = useServices().widgets;
  const showToast = useShowToast();
  if (requestPin === null) {
    return null;
  }
  return async kind => {
    const isAccepted = await requestPin(kind).catch(error => {
      logWarning(`pin request for widget ${kind} failed`, error);
      return false;
    });
    if (!isAccepted) {
      showToast({kind: 'error', message: 'Could not add it from here. Follow the steps at the end of this page.'});
    }
  };
}
