import type {ReactNode} from 'react';

import {Notice} from 'components/content/Notice';

interface RetryNoticeProps {
  isOffline: boolean;
  message: string;
  onRetry: () => unknown;
}

/** Reports a download that failed, or that cannot start while the device is offline. */
export function RetryNotice({isOffline, message, onRetry}: RetryNoticeProps): ReactNode {
  return (
    <Notice
      icon={isOffline ? 'cloud-offline-outline' : 'warning-outline'}
      message={message}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}
