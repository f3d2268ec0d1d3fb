/** Emulates a phone's window size, text size and deep links in the browser preview. */
import {Dimensions, Platform} from 'react-native';

import {LINK_PREFIX} from 'routes';
import {createCompactVariant, TEXT_VARIANTS} from 'theme/typography';

/** A browser has no system text size, so each text variant is enlarged by a style rule. */
function applyFontScale(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = Object.values(TEXT_VARIANTS)
    .flatMap(variant => [variant, createCompactVariant(variant)])
    .map(({fontSize, lineHeight, maxScale}) => {
      const scale = Math.min(fontScale, maxScale);
      const declarations = `font-size: ${scale * fontSize}px !important; line-height: ${scale * lineHeight}px !important`;
      return `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]:not([role="tab"] *) {${declarations}}`;
    })
    .join('\n');
  document.head.append(style);
}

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
  if (fontScale !== 1) {
    applyFontScale(fontScale);
  }
  return parameters;
}

/** In a browser, React Navigation follows the address bar and ignores the app's own link subscription. */
export function openLinkInBrowser(url: string): void {
  if (Platform.OS === 'web') {
    window.history.pushState(null, '', url.replace(LINK_PREFIX, '/'));
    window.dispatchEvent(new PopStateEvent('popstate'));
  }
}
