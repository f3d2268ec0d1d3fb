import type {ReactNode} from 'react';

import {Notice} from 'components/content/Notice';
import {useOpenSettingsAction} from 'hooks/useOpenSettingsAction';

interface LocateFailureNoticeProps {
  reason: 'denied' | 'unavailable';
}

export function LocateFailureNotice({reason}: LocateFailureNoticeProps): ReactNode {
  const openSettingsAction = useOpenSettingsAction();
  if (reason === 'denied') {
    return <Notice icon="navigate-outline" message="Location access is off." action={openSettingsAction} />;
  }
  return (
    <Notice
      icon="navigate-outline"
      message="Your phone could not find its position. Check that location services are on."
    />
  );
}
