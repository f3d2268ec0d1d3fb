import {readCachedFeed, refreshFeed} from 'network/feed';
import {createStormEventsFeed, parseStormEvents} from 'network/stormEvents';
import {createTestServices} from 'tests/createTestServices';
import {HOUR_MS} from 'utils/duration';

const TODAY = '2026-10-06';
const PAST_RANGE = {startDate: '2022-04-01', endDate: '2022-04-15'};
const CURRENT_RANGE = {startDate: '2026-10-01', endDate: '2026-10-15'};
const ROW = {
  gstID: '2022-04-03T18:00:00-GST-001',
  startTime: '2022-04-03T18:00Z',
  allKpIndex: [
    {kpIndex: 7.33, observedTime: '2022-04-03T21:00Z'},
    {kpIndex: 6, observedTime: '2022-04-04T00:00Z'},
  ],
  link: 'https://example.org/storm',
  linkedEvents: [{activityID: '2022-04-01T05:00:00-CME-001'}, {activityID: '2022-04-03T16:00:00-IPS-001'}],
};

function parseRow(changes) {
  return parseStormEvents(JSON.stringify([{...ROW, ...changes}]))[0];
}

describe('parseStormEvents', () => {
  it('reads the period, peak, causes and link', () => {
    expect(parseRow({})).toEqual({
      id: ROW.gstID,
      start: Date.parse('2022-04-03T18:00Z'),
      end: Date.parse('2022-04-04T00:00Z'),
      peakKp: 7.33,
      cmeCount: 1,
      hasHighSpeedStream: false,
      linkUrl: ROW.link,
    });
  });

  it.each(['', '[]\n'])('reads the body %j as no storms', body => {
    expect(parseStormEvents(body)).toEqual([]);
  });

  it('keeps a storm whose lists are null', () => {
    expect(parseRow({allKpIndex: null, linkedEvents: null})).toMatchObject({peakKp: null, cmeCount: 0});
  });

  it.each(['http://example.org', 'javascript:void(0)', 'tel:1', 'aurora-alert://paywall', null])(
    'drops the link %p',
    link => {
      expect(parseRow({link}).linkUrl).toBeNull();
    },
  );

  it.each(['<html>Moved</html>', '{"error":"limit"}', '[{"error":"limit"}]'])('rejects the body %s', body => {
    expect(() => parseStormEvents(body)).toThrow();
  });
});

describe('createStormEventsFeed', () => {
  it('requests the keyless address, with no date after today', async () => {
    const services = await createTestServices();

    await refreshFeed(services, createStormEventsFeed(CURRENT_RANGE, TODAY));

    expect(services.providers.requestedUrls).toEqual([
      'https://ccmc.gsfc.nasa.gov/DONKI-API/get/GST?startDate=2026-10-01&endDate=2026-10-06',
    ]);
  });

  it('drops a storm that started outside the range', async () => {
    const services = await createTestServices();
    services.providers.overrides.set('DONKI', () => ({status: 200, body: JSON.stringify([ROW])}));

    expect(await createStormEventsFeed(CURRENT_RANGE, TODAY).downloadValue(services)).toEqual([]);
  });

  it.each([
    ['a past range from the cache', PAST_RANGE, 1],
    ['the current range from DONKI', CURRENT_RANGE, 2],
  ])('reads %s an hour later', async (_description, range, expectedRequestCount) => {
    const services = await createTestServices();
    const feed = createStormEventsFeed(range, TODAY);
    await refreshFeed(services, feed);

    services.clock.advanceTime(HOUR_MS);
    await refreshFeed(services, feed);

    expect(services.providers.requestedUrls).toHaveLength(expectedRequestCount);
  });

  it.each([429, 503])('keeps the cached storms after HTTP %i', async status => {
    const services = await createTestServices();
    const feed = createStormEventsFeed(PAST_RANGE, TODAY);
    services.providers.overrides.set('DONKI', () => ({status: 200, body: JSON.stringify([ROW])}));
    await refreshFeed(services, feed);
    services.providers.overrides.set('DONKI', () => ({status, body: ''}));
    services.clock.advanceTime(feed.refreshIntervalMs);

    expect(await refreshFeed(services, feed)).toBe(false);
    expect(readCachedFeed(services, feed).value).toMatchObject([{id: ROW.gstID}]);
  });
});
