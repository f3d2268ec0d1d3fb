import {TEST_NOTIFICATION} from 'content/alerts/notifications';
import type {PermissionHandle} from 'hooks/usePermission';
import {useServices} from 'hooks/useServices';
import {useShowToast} from 'hooks/useToast';
import {logWarning} from 'utils/logger';

/** Returns a function that shows an audible notification, also in quiet hours, and reports the result. */
export function useTestAlert(notificationPermission: PermissionHandle): () => Promise<void> {
  const {push} = useServices();
  const showToast = useShowToast();
  return async () => {
    try {
      if ((await notificationPermission.requestAccess()) !== 'granted') {
        showToast({kind: 'error', message: 'Turn on notifications to get the test alert.'});
        return;
      }
      await push.schedule(TEST_NOTIFICATION, false);
      showToast({kind: 'success', message: 'Test alert sent. No sound? Check silent mode and Do Not Disturb.'});
    } catch (error) {
      logWarning('test notification was refused', error);
      showToast({kind: 'error', message: 'Your phone refused the test alert. Check its notification settings.'});
    }
  };
}
