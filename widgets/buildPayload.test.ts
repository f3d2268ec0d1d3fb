import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {readCachedFeedData} from 'network/feedData';
import {createWidgetServices, listTextPrimitives, listTexts} from 'tests/widgetFrames';
import {DAY_MS, HOUR_MS} from 'utils/duration';
import {buildPayload} from 'widgets/buildPayload';
import {selectFrame} from 'widgets/payload';

async function createInput(settings = {}, scenarioChanges = {}) {
  const services = await createWidgetServices(settings, scenarioChanges);
  const {location} = services.devState.scenario;
  return {
    location,
    feedData: readCachedFeedData(services, location),
    time: services.clock.getTime(),
    displaySettings: {units: 'metric', timeFormat: '24h'},
    deviceTimeZone: location.timeZone,
    proExpiresAt: services.clock.getTime() + 30 * DAY_MS,
  };
}

function buildFrame(input, kind, size = 'medium') {
  return selectFrame(buildPayload(input), kind, size, input.time);
}

/** Replaces the Kp forecast with Kp 2, except for the intervals in `kpByStart`. A null Kp removes the interval. */
function replaceKpForecast(input, kpByStart) {
  const {kpForecast} = input.feedData;
  const changes = new Map(Object.entries(kpByStart).map(([start, kp]) => [Date.parse(start), kp]));
  const value = kpForecast.value
    .map(point => ({...point, kp: changes.has(point.time) ? changes.get(point.time) : 2}))
    .filter(point => point.kp !== null);
  return {...input, feedData: {...input.feedData, kpForecast: {...kpForecast, value}}};
}

function countKpBars(frame) {
  return frame.primitives.filter(({type, paint}) => type === 'rectangles' && paint.startsWith('storm.')).length;
}

let stormInput;

beforeAll(async () => {
  stormInput = await createInput();
});

describe('live conditions', () => {
  it.each([
    [{scenario: 'storm'}, 'Visible', 'Look north'],
    [{clockOffsetMinutes: '15'}, 'Overhead', 'Look straight up'],
    [{scenario: 'southernHemisphere'}, 'Visible', 'Look south'],
    [{scenario: 'overcast'}, 'Visible', 'Cloud is in the way'],
    [{scenario: 'quiet'}, 'None', 'No aurora in range'],
    [{scenario: 'daylight'}, 'None', 'Dark by 18:00'],
    [{scenario: 'polarSummer'}, 'None', 'Daylight all night'],
  ])('with %j shows "%s" and "%s"', async (settings, verdict, advice) => {
    const frame = buildFrame(await createInput(settings), 'LiveConditions');

    expect(listTexts(frame)).toEqual(expect.arrayContaining([verdict, advice]));
  });

  it('suggests a camera when the verdict is Possible', async () => {
    const input = await createInput({scenario: 'quiet'});

    const frame = buildFrame({...input, location: {...input.location, lat: 61}}, 'LiveConditions');

    expect(listTexts(frame)).toEqual(expect.arrayContaining(['Possible', expect.stringMatching(/^Aim a camera N/)]));
  });

  it('keeps the last known verdict when the cache is hours old', () => {
    const frame = buildFrame({...stormInput, time: stormInput.time + 3 * HOUR_MS}, 'LiveConditions');

    expect(listTexts(frame)).toEqual(expect.arrayContaining(['Visible', 'Kp 5.3']));
  });

  it('shows a dash for each missing measurement', () => {
    const frame = buildFrame({...stormInput, feedData: {minuteKp: stormInput.feedData.minuteKp}}, 'LiveConditions');

    expect(listTexts(frame).filter(text => text === '—')).toHaveLength(3);
  });

  it('greys the wind speed when only its feed is stale', () => {
    const {solarWind} = stormInput.feedData;
    const value = [{time: stormInput.time - HOUR_MS, speed: 612, density: 5, by: 0, bz: -12}];
    const feedData = {...stormInput.feedData, solarWind: {...solarWind, value}};

    const frame = buildFrame({...stormInput, feedData}, 'LiveConditions');

    expect(frame.state).toBe('current');
    expect(listTextPrimitives(frame).find(({text}) => text === '612').paint).toBe('text.stale');
  });

  it('follows the units and the time format', () => {
    const frame = buildFrame(
      {...stormInput, displaySettings: {units: 'imperial', timeFormat: '12h'}},
      'LiveConditions',
    );

    expect(listTexts(frame)).toEqual(expect.arrayContaining(['Wind, mi/s', 'Updated 10:38\u00a0pm']));
  });
});

describe('aurora oval', () => {
  it('labels the model that replaces a missing grid', () => {
    const frame = buildFrame({...stormInput, feedData: {...stormInput.feedData, oval: undefined}}, 'AuroraOval');

    expect(listTexts(frame)).toContain('Modeled');
  });

  it('draws the grid without any Kp', () => {
    const frame = buildFrame({...stormInput, feedData: {oval: stormInput.feedData.oval}}, 'AuroraOval');

    expect(listTexts(frame)).toEqual(expect.arrayContaining(['NOAA', 'Kp —']));
  });

  it('is identical for two locations in one hemisphere', () => {
    const tromsoFrame = buildFrame({...stormInput, location: SAMPLE_LOCATIONS.tromso}, 'AuroraOval');

    expect(tromsoFrame).toEqual(buildFrame(stormInput, 'AuroraOval'));
  });

  it('shows the south pole to a user in the southern hemisphere', () => {
    const frame = buildFrame({...stormInput, location: SAMPLE_LOCATIONS.hobart}, 'AuroraOval');

    expect(frame.accessibilityLabel).toContain('south pole');
  });
});

describe('Kp forecast', () => {
  it('shows the peak of the dark hours and not a higher one by day', () => {
    const input = replaceKpForecast(stormInput, {'2026-10-06T13:00-05:00': 8, '2026-10-07T01:00-05:00': 5});

    expect(listTexts(buildFrame(input, 'KpForecast'))).toEqual(
      expect.arrayContaining(['5.0', 'Minor storm', 'Night peak', 'Wed 01:00']),
    );
  });

  it('counts an interval that is dark for only a part of its time', async () => {
    // In Duluth in November, darkness starts near the end of the interval from 15:00 to 18:00.
    const input = await createInput({}, {startTime: Date.parse('2026-11-20T10:00-06:00')});

    const frame = buildFrame(replaceKpForecast(input, {'2026-11-20T15:00-06:00': 5}), 'KpForecast');

    expect(listTexts(frame)).toEqual(expect.arrayContaining(['5.0', 'Night peak', 'Fri 18:00']));
  });

  it('limits the peak of the small size to 24 hours', () => {
    const input = replaceKpForecast(stormInput, {'2026-10-06T01:00-05:00': 4, '2026-10-07T01:00-05:00': 7});

    expect(listTexts(buildFrame(input, 'KpForecast', 'small'))).toEqual(expect.arrayContaining(['4.0', 'Tue 01:00']));
  });

  it('shows the overall peak when it never gets dark', async () => {
    expect(listTexts(buildFrame(await createInput({scenario: 'polarSummer'}), 'KpForecast'))).toContain('Peak');
  });

  it('draws no bar for a missing interval', () => {
    const input = replaceKpForecast(stormInput, {'2026-10-06T04:00-05:00': null});

    expect(countKpBars(buildFrame(input, 'KpForecast', 'small'))).toBe(7);
  });
});

describe('cloud cover', () => {
  it.each([
    ['Staying mostly clear', () => 10],
    ['Staying cloudy', () => 90],
    ['Clearing by 02:00', minute => (minute < 180 ? 90 : 10)],
    ['Cloudy by 02:00', minute => (minute < 180 ? 10 : 90)],
  ])('concludes "%s"', async (expectedText, getCloud) => {
    expect(listTexts(buildFrame(await createInput({}, {getCloud}), 'CloudCover'))).toContain(expectedText);
  });

  it.each(['small', 'medium'])('credits Open-Meteo in the %s size', size => {
    expect(listTexts(buildFrame(stormInput, 'CloudCover', size))).toContain('Open-Meteo.com');
  });

  it("writes the forecast in the location's time zone and the update in the device's", () => {
    const frame = buildFrame({...stormInput, deviceTimeZone: 'UTC'}, 'CloudCover');

    expect(listTexts(frame)).toEqual(expect.arrayContaining(['Cloudy by 05:00', 'Updated 03:41']));
  });
});

it.each(['KpForecast', 'CloudCover'])('%s has no data once its forecast has ended', kind => {
  expect(buildFrame({...stormInput, time: stormInput.time + 5 * DAY_MS}, kind).state).toBe('noData');
});

it('stores no name, coordinate or time zone of the location', () => {
  expect(JSON.stringify(buildPayload(stormInput))).not.toMatch(/Duluth|Minnesota|Chicago|46\.78|92\.1[01]/);
});

it('does not reveal a move of 10 km through the time of dusk', async () => {
  const input = await createInput({scenario: 'daylight'});
  const location = {...input.location, lon: input.location.lon - 0.16};

  expect(buildPayload({...input, location})).toEqual(buildPayload(input));
});

it('stays under 50 KB with the largest oval, aurora and cloud icons', async () => {
  const input = await createInput({}, {getCloud: () => 30});
  const minuteKp = {fetchedAt: input.time, value: [{time: input.time, kp: 9}]};

  const payload = buildPayload({...input, feedData: {...input.feedData, minuteKp, oval: undefined}});

  expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThan(50_000);
});
