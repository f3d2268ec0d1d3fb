import {useCallback, useEffect, useState} from 'react';

import {useIsScreenActive} from 'hooks/useIsScreenActive';
import type {Permission, PermissionStatus} from 'services/permission';

export interface PermissionHandle {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  requestAccess: () => Promise<PermissionStatus>;
}

/** Reads `permission` each time the screen appears, because the user can change it in the system settings. */
export function usePermission(permission: Permission): PermissionHandle {
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isScreenActive) {
      void permission.getStatus().then(setStatus);
    }
  }, [permission, isScreenActive]);

  const requestAccess = useCallback(async () => {
    const newStatus = await permission.requestAccess();
    setStatus(newStatus);
    return newStatus;
  }, [permission]);
  return {status, requestAccess};
}
