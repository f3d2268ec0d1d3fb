import {DEEP_LINKS} from 'routes';
import {saveEntitlement} from 'tasks/entitlement';
import {createTestServices} from 'tests/createTestServices';
import {createWidgetServices, listTextPrimitives, listTexts} from 'tests/widgetFrames';
import {PALETTE} from 'theme/colors';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'utils/duration';
import {WIDGET_CATALOG, WIDGET_KINDS} from 'widgets/catalog';
import {selectFrame} from 'widgets/payload';
import {updateWidgets} from 'widgets/updateWidgets';

/** What each widget shows in the storm scenario, at 22:41 on 5 October. */
const EXPECTED_BY_KIND = {
  LiveConditions: {text: 'Visible', updatedAt: '22:38', url: DEEP_LINKS.now},
  AuroraOval: {text: 'NOAA', updatedAt: '22:35', url: DEEP_LINKS.map},
  KpForecast: {text: '6.0', updatedAt: '22:41', url: DEEP_LINKS.forecast},
  CloudCover: {text: '6%', updatedAt: '22:41', url: DEEP_LINKS.cloudForecast},
};

describe.each(WIDGET_KINDS.flatMap(kind => ['small', 'medium'].map(size => [kind, size])))('%s, %s', (kind, size) => {
  const expected = EXPECTED_BY_KIND[kind];
  let services;

  beforeAll(async () => {
    services = await createWidgetServices();
  });

  /** Reads the payload that was published at the start, as the home screen does while the app is not running. */
  function getFrameAfter(durationMs) {
    return selectFrame(services.widgets.payload, kind, size, services.clock.getTime() + durationMs);
  }

  it('shows current data with its absolute time', () => {
    expect(listTexts(getFrameAfter(0))).toEqual(
      expect.arrayContaining([expected.text, `Updated ${expected.updatedAt}`]),
    );
  });

  it('opens the matching screen', () => {
    expect(getFrameAfter(0).url).toBe(expected.url);
  });

  it('gives screen readers its name and its data', () => {
    expect(getFrameAfter(0).accessibilityLabel).toMatch(
      new RegExp(`^${WIDGET_CATALOG[kind].name}\\..*${expected.text}`),
    );
  });

  it('keeps the data and adds the date when it turns stale', () => {
    expect(listTexts(getFrameAfter(16 * MINUTE_MS))).toEqual(
      expect.arrayContaining([
        expected.text,
        expect.stringMatching(new RegExp(`updated 5 Oct, ${expected.updatedAt}$`, 'i')),
      ]),
    );
  });

  it('draws all text in grey when stale', () => {
    const frame = getFrameAfter(16 * MINUTE_MS);

    const colors = listTextPrimitives(frame).flatMap(({paint}) => frame.paints[paint]);

    expect(new Set(colors)).toEqual(new Set([`${PALETTE['text.stale']}FF`]));
  });

  it('shows only "Pro required" after Pro expires', () => {
    expect(listTexts(getFrameAfter(30 * DAY_MS))).toEqual([WIDGET_CATALOG[kind].name, 'Pro required', 'Tap to unlock']);
  });

  it('opens Paywall after Pro expires', () => {
    expect(getFrameAfter(30 * DAY_MS).url).toBe(DEEP_LINKS.paywall);
  });

  it('shows "No data yet" when the cache is empty', async () => {
    const emptyServices = await createTestServices({subscription: 'pro'});

    await updateWidgets(emptyServices);

    expect(listTexts(emptyServices.widgets.getFrame(kind, size))).toContain('No data yet');
  });
});

function listStates({widgets}, kind) {
  return widgets.payload.timelines[kind].entries.map(entry => entry.state);
}

it('is still current when the data is exactly 15 minutes old', async () => {
  const {widgets, clock} = await createWidgetServices();

  clock.advanceTime(15 * MINUTE_MS);

  expect(widgets.getFrame('KpForecast').state).toBe('current');
});

it('stays locked when Pro expires before the data turns stale', async () => {
  const services = await createWidgetServices();
  await saveEntitlement(services, {pro: true, expiresAt: services.clock.getTime() + MINUTE_MS});

  await updateWidgets(services);

  expect(listStates(services, 'KpForecast')).toEqual(['current', 'locked']);
});

it('never locks when Pro has no expiry', async () => {
  const services = await createWidgetServices();
  await saveEntitlement(services, {pro: true, expiresAt: null});

  await updateWidgets(services);

  expect(listStates(services, 'KpForecast')).toEqual(['current', 'stale']);
});

it.each([
  ['two hours old', 2 * HOUR_MS],
  ['two hours ahead of the clock', -2 * HOUR_MS],
])('starts stale when the cache is %s', async (_description, ageMs) => {
  const services = await createWidgetServices();
  services.clock.advanceTime(ageMs);

  await updateWidgets(services);

  expect(WIDGET_KINDS.map(kind => services.widgets.getFrame(kind).state)).toEqual(['stale', 'stale', 'stale', 'stale']);
});
