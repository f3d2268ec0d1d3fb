import {useServices} from 'hooks/useServices';
import {useShowToast} from 'hooks/useToast';

/** Returns a function that opens a web page and reports a failure to the user. */
export function useOpenUrl(): (url: string) => void {
  const {system} = useServices();
  const showToast = useShowToast();
  return url => {
    system.openUrl(url).catch(() => showToast({kind: 'error', message: 'Could not open the link.'}));
  };
}
