import {defineConfig} from '@playwright/test';

import {findChromium} from 'scripts/findChromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'dot',
  use: {
    deviceScaleFactor: 1,
    hasTouch: true,
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: '390x844', use: {viewport: {width: 390, height: 844}}, metadata: {insets: {top: 47, bottom: 34}}},
    {name: '320x568', use: {viewport: {width: 320, height: 568}}, metadata: {insets: {top: 20, bottom: 0}}},
    {
      name: '430x932',
      use: {viewport: {width: 430, height: 932}},
      metadata: {insets: {top: 59, bottom: 34}},
    },
    {
      name: 'large-text',
      grep: /@layout/,
      use: {viewport: {width: 390, height: 844}},
      metadata: {insets: {top: 47, bottom: 34}, fontScale: 2},
    },
  ],
});
