import type {ReactNode} from 'react';

import {MessageView} from 'components/content/MessageView';
import type {IconName} from 'components/core';

interface StorageErrorViewProps {
  icon?: IconName;
  title: string;
  onRetry: () => void;
}

/** Replaces content whose store could not be read. */
export function StorageErrorView({icon = 'file-tray-outline', title, onRetry}: StorageErrorViewProps): ReactNode {
  return (
    <MessageView
      icon={icon}
      color="warning"
      title={title}
      message="Nothing was deleted. Check that your phone has free space."
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}
