import type {Permission, PermissionStatus} from 'services/permission';
import {logWarning} from 'utils/logger';

type PermissionCall = () => Promise<{granted: boolean; canAskAgain: boolean}>;

async function readStatus(callSystem: PermissionCall): Promise<PermissionStatus> {
  try {
    const {granted, canAskAgain} = await callSystem();
    if (granted) {
      return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
  } catch (error) {
    logWarning('permission call failed', error);
    return 'denied';
  }
}

/** Adapts the get and request functions of an Expo module. */
export function createExpoPermission(getPermission: PermissionCall, requestPermission: PermissionCall): Permission {
  return {
    getStatus: () => readStatus(getPermission),
    requestAccess: async () => ((await readStatus(requestPermission)) === 'granted' ? 'granted' : 'denied'),
  };
}
