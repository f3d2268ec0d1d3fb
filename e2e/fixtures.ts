import {statSync} from 'node:fs';
import {join} from 'node:path';

import {expect, test as baseTest} from '@playwright/test';

const ORIGIN = 'http://localhost';
const BUILD_DIRECTORY = 'dev/dist';
const TRANSITION_MS = 400;

/** Serves the exported dev entry without a server. A request to any other origin is a console error. */
async function serveBuild(route) {
  const {origin, pathname} = new URL(route.request().url());
  if (origin !== ORIGIN) {
    return route.abort();
  }
  const path = join(BUILD_DIRECTORY, decodeURIComponent(pathname));
  return route.fulfill({
    path: statSync(path, {throwIfNoEntry: false})?.isFile() ? path : join(BUILD_DIRECTORY, 'index.html'),
  });
}

function createAppDriver(page, project) {
  return {
    /** Opens a deep-link path as an onboarded user. `settings` are developer options. */
    async openPath(path, settings = {}) {
      const url = new URL(path, ORIGIN);
      const parameters = {onboarded: true, overlay: false, fontScale: project.metadata.fontScale ?? 1, ...settings};
      Object.entries(parameters).forEach(([name, value]) => url.searchParams.set(name, String(value)));
      await page.goto(url.href);
    },

    /** `name` is a pattern, or a part of the accessible name unless `options.exact` is true. */
    async pressButton(name, options = {}) {
      await page.getByRole('button', {name, ...options}).click();
    },

    /** The parameters are those of pressButton. */
    async selectOption(name, options = {}) {
      await page.getByRole('radio', {name, ...options}).click();
    },

    async saveScreenshot(name) {
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({path: `screenshots/${project.name}/${name}.png`, animations: 'disabled'});
    },

    async scrollToEnd() {
      await page.evaluate(() => {
        const scrollViews = [...document.querySelectorAll('div')].filter(
          view => getComputedStyle(view).overflowY === 'auto',
        );
        scrollViews.forEach(view => (view.scrollTop = view.scrollHeight));
      });
    },
  };
}

export const test = baseTest.extend({
  app: async ({page}, runTest, {project}) => {
    const consoleErrors = [];
    page.on('console', message => message.type() === 'error' && consoleErrors.push(message.text()));
    page.on('pageerror', error => consoleErrors.push(error.message));
    await page.route('**/*', serveBuild);
    // The development bundle connects to Metro for live reload.
    await page.routeWebSocket(/./, () => undefined);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets: project.metadata.insets});

    await runTest(createAppDriver(page, project));

    expect(consoleErrors).toEqual([]);
  },
});

export {expect};
