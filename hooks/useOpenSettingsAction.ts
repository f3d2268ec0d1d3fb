import {useServices} from 'hooks/useServices';
import {useShowToast} from 'hooks/useToast';

/** Returns the action that every denied-permission state offers. */
export function useOpenSettingsAction(): {label: string; onPress: () => void} {
  const {system} = useServices();
  const showToast = useShowToast();
  return {
    label: 'Open Settings',
    onPress: () => {
      system.openAppSettings().catch(() => showToast({kind: 'error', message: 'Could not open Settings.'}));
    },
  };
}
