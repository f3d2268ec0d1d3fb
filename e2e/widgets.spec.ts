import {renderPage} from 'dev/widgets/renderPage';
import {loadSamplePayload} from 'dev/widgets/samplePayload';
import {expect, test} from 'e2e/fixtures';
import {getMessagePayload} from 'widgets/buildPayload';
import {WIDGET_KINDS} from 'widgets/catalog';
import {selectFrame} from 'widgets/payload';

const SHEET_STYLE = 'display: grid; grid-template-columns: 170px 364px; gap: 14px; margin: 14px; background: #3A4668';

const SCREEN_STATES = [
  {name: 'offline', scenario: 'offline', expectedText: 'Offline. Last updated'},
  {name: 'offline-without-cache', scenario: 'offlineWithoutCache', expectedText: 'You are offline'},
  {name: 'one-feed-failing', scenario: 'oneFeedFailing', expectedText: 'Could not update: cloud'},
  {name: 'loading', scenario: 'loading', expectedText: 'How to add a widget'},
];

const SHEET_SCENARIOS = {
  overhead: {clockOffsetMinutes: '15', locale: 'imperial'},
  midday: {clockOffsetMinutes: '720', locale: 'imperial'},
  quiet: {scenario: 'quiet'},
  twilight: {scenario: 'daylight', clockOffsetMinutes: '30'},
  overcast: {scenario: 'overcast'},
  southern: {scenario: 'southernHemisphere'},
  'polar-summer': {scenario: 'polarSummer'},
  'frozen-feeds': {scenario: 'frozenFeeds'},
};

for (const subscription of ['free', 'pro']) {
  test(`Widgets for a ${subscription} user @layout`, async ({app, page}) => {
    await app.openPath('/widgets', {subscription});
    await expect(page.getByRole('img', {name: /^Aurora oval\. NOAA map/})).toBeVisible();
    await app.saveScreenshot(`widgets-${subscription}`);
    await app.scrollToEnd();
    await app.saveScreenshot(`widgets-${subscription}-end`);
    await app.selectOption('Small');
    await app.saveScreenshot(`widgets-${subscription}-small`);
  });
}

for (const {name, scenario, expectedText} of SCREEN_STATES) {
  test(`Widgets: ${name}`, async ({app, page}) => {
    await app.openPath('/widgets', {scenario, subscription: 'pro'});
    await expect(page.getByText(expectedText).filter({visible: true})).toBeVisible();
    await app.saveScreenshot(`widgets-${name}`);
  });
}

test.describe('home-screen widgets', () => {
  test.use({viewport: {width: 576, height: 750}, deviceScaleFactor: 2});

  /** Shows each widget in both sizes: its entry with `state`, or without `state` its first entry. */
  async function showWidgets(page, payload, state?) {
    const frames = WIDGET_KINDS.flatMap(kind => {
      const {startsAt} = payload.timelines[kind].entries.find(entry => state === undefined || entry.state === state);
      return ['small', 'medium'].map(size => selectFrame(payload, kind, size, startsAt));
    });
    await page.setContent(renderPage(frames, SHEET_STYLE));
    await page.evaluate(() => document.fonts.ready);
  }

  /** Returns the texts that reach the edge of their widget, or run into another text on the same baseline. */
  function findOverflowingTexts(page) {
    return page.locator('text').evaluateAll(texts =>
      texts
        .filter(text => {
          const {x, width} = text.getBBox();
          const nextLefts = [...text.ownerSVGElement.querySelectorAll(`text[y="${text.getAttribute('y')}"]`)]
            .map(neighbor => neighbor.getBBox().x)
            .filter(left => left > x);
          return x < 8 || x + width > Math.min(text.ownerSVGElement.clientWidth - 8, ...nextLefts);
        })
        .map(text => text.textContent),
    );
  }

  for (const state of ['current', 'stale', 'locked', 'noData']) {
    test(`state: ${state}`, async ({app, page}) => {
      await showWidgets(page, state === 'noData' ? getMessagePayload(state) : await loadSamplePayload(), state);
      expect(await findOverflowingTexts(page)).toEqual([]);
      await app.saveScreenshot(`home-widgets-${state}`);
    });
  }

  for (const [name, settings] of Object.entries(SHEET_SCENARIOS)) {
    test(`scenario: ${name}`, async ({app, page}) => {
      await showWidgets(page, await loadSamplePayload(settings));
      expect(await findOverflowingTexts(page)).toEqual([]);
      await app.saveScreenshot(`home-widgets-${name}`);
    });
  }
});
