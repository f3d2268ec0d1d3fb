/** Renders the app's icons and splash image with Chromium. */
import {chromium} from '@playwright/test';

import {findChromium} from 'scripts/findChromium';
import {drawAppIcon, drawColorMark, drawWhiteMark} from 'scripts/iconArtwork';

const IMAGES = [
  {name: 'icon', size: 1024, svg: drawAppIcon()},
  {name: 'adaptiveIcon', size: 1024, svg: drawColorMark(0.58)},
  {name: 'monochromeIcon', size: 1024, svg: drawWhiteMark(0.58)},
  {name: 'splash', size: 1024, svg: drawColorMark(0.9)},
  {name: 'notificationIcon', size: 96, svg: drawWhiteMark(1.25)},
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({executablePath: findChromium()});
  for (const {name, size, svg} of IMAGES) {
    const page = await browser.newPage({viewport: {width: size, height: size}});
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({path: `assets/images/${name}.png`, omitBackground: true});
  }
  await browser.close();
}

void generateIcons();
