import type {ReactNode} from 'react';

import {CameraIntro} from 'components/camera/CameraIntro';
import {CameraMessage} from 'components/camera/CameraMessage';
import {CameraView} from 'components/camera/CameraView';
import {useOpenSettingsAction} from 'hooks/useOpenSettingsAction';
import {usePermission} from 'hooks/usePermission';
import {useServices} from 'hooks/useServices';

export function CameraScreen(): ReactNode {
  const {status, requestAccess} = usePermission(useServices().camera.permission);
  const openSettingsAction = useOpenSettingsAction();
  switch (status) {
    case null:
      return null;
    case 'undetermined':
      return <CameraIntro onContinue={requestAccess} />;
    case 'denied':
      return (
        <CameraMessage
          icon="lock-closed-outline"
          title="Camera access is off"
          message="To photograph the aurora, open Settings and allow Camera for Aurora Alert."
          action={openSettingsAction}
        />
      );
    case 'granted':
      return <CameraView />;
  }
}
