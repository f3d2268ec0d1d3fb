import {readFileSync} from 'node:fs';

import {FONT_FAMILIES} from 'theme/typography';
import type {WidgetFrame} from 'widgets/payload';
import {renderSvg} from 'widgets/renderSvg';

function createFontFace(family: string): string {
  const path = `node_modules/@expo-google-fonts/lato/${family.replace('Lato_', '')}/${family}.ttf`;
  return `@font-face {font-family: ${family}; src: url(data:font/ttf;base64,${readFileSync(path, 'base64')})}`;
}

/** Returns an HTML page of `frames`. It embeds the app's font, so that it looks the same on every computer. */
export function renderPage(frames: WidgetFrame[], bodyStyle: string): string {
  const fontFaces = [FONT_FAMILIES.regular, FONT_FAMILIES.bold].map(createFontFace);
  const svgs = frames.map((frame, index) => renderSvg(frame, {idPrefix: `frame${index}`, fontFamilies: FONT_FAMILIES}));
  return `<style>${fontFaces.join('')}</style><body style="text-rendering: geometricPrecision; ${bodyStyle}">${svgs.join('')}</body>`;
}
