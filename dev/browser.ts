/** Emulates a phone's window size, text size and deep links in the browser preview. */
import {Dimensions, Platform} from 'react-native';

import {LINK_PREFIX} from 'routes';

/** Reports the size of the phone frame as the window size. Returns the URL's query parameters, or none on a phone. */
export function prepareBrowser(): Record<string, string> {
  if (Platform.OS !== 'web') {
    return {};
  }
  const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
  const fontScale = Number(parameters.fontScale ?? 1);

  function applyFrameSize(): void {
    Object.assign(Dimensions.get('window'), {
      width: document.body.clientWidth,
      height: document.body.clientHeight,
      fontScale,
    });
  }
  Dimensions.addEventListener('change', applyFrameSize);
  applyFrameSize();
  return parameters;
}

/** In a browser, React Navigation follows the address bar and ignores the app's own link subscription. */
export function openLinkInBrowser(url: string): void {
  if (Platform.OS === 'web') {
    window.history.pushState(null, '', url.replace(LINK_PREFIX, '/'));
    window.dispatchEvent(new PopStateEvent('popstate'));
  }
}
