import {range} from 'd3-array';

import {computeEstimatedKp} from 'domain/activity';
import {computeConditions} from 'domain/conditions';
import {createOvalFrame} from 'domain/map/frames';
import {LAST_FRAME_INDEX, LAST_FREE_FRAME_INDEX, LIVE_FRAME_INDEX} from 'domain/map/timeline';
import {createObserver} from 'domain/observer';
import {GRID_CELL_COUNT} from 'domain/oval';
import {EDINBURGH} from 'tests/coordinates';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';

const NOW = Date.parse('2026-11-05T21:00Z');
const OBSERVER = createObserver(EDINBURGH);

function createDownload(value) {
  return {value, fetchedAt: NOW};
}

function createGridDownload(ageMinutes) {
  return createDownload({observedAt: NOW - ageMinutes * MINUTE_MS, cells: new Uint8Array(GRID_CELL_COUNT).fill(60)});
}

/** Bz turns south 20 minutes before NOW. */
function createWindDownload(firstMinute, lastMinute) {
  return createDownload(
    range(firstMinute, lastMinute + 1).map(minute => ({
      time: NOW + minute * MINUTE_MS,
      speed: 500,
      density: 5,
      by: 0,
      bz: minute < -20 ? 2 : -12,
    })),
  );
}

function createTestConditions(feedChanges = {}) {
  const feeds = {
    kp: createDownload([{time: NOW - 3 * HOUR_MS, kp: 2}]),
    kpForecast: createDownload([2, 6, 3].map((kp, index) => ({time: NOW + 3 * index * HOUR_MS, kp, observed: false}))),
    solarWind: createWindDownload(-300, 0),
    ...feedChanges,
  };
  return computeConditions(feeds, OBSERVER, NOW);
}

function createTestFrame(frameIndex, feedChanges = {}) {
  return createOvalFrame(createTestConditions(feedChanges), feedChanges.oval?.value ?? null, frameIndex);
}

describe('the live frame', () => {
  it('has the visibility that Now shows', () => {
    const conditions = createTestConditions({oval: createGridDownload(5)});

    expect(createOvalFrame(conditions, conditions.grid, LIVE_FRAME_INDEX).visibility).toBe(conditions.visibility);
  });

  it.each([
    [5, {kind: 'grid', isStale: false}],
    [20, {kind: 'grid', isStale: true}],
    [31, {kind: 'liveKp', isStale: false}],
  ])('with a grid %d minutes old has the source %j', (ageMinutes, expectedSource) => {
    expect(createTestFrame(LIVE_FRAME_INDEX, {oval: createGridDownload(ageMinutes)}).source).toMatchObject(
      expectedSource,
    );
  });

  it('shows an expired grid without a verdict when there is no Kp', () => {
    const frame = createTestFrame(LIVE_FRAME_INDEX, {oval: createGridDownload(90), kp: undefined});

    expect(frame).toMatchObject({source: {kind: 'grid', isStale: true}, visibility: {verdict: null}});
  });
});

describe('a frame within an hour of now', () => {
  it('replays the estimated Kp of its own time', () => {
    const expectedKp = computeEstimatedKp(createTestConditions().series.windDrivers, 2, NOW - 10 * MINUTE_MS);

    expect(createTestFrame(LIVE_FRAME_INDEX - 2).source).toEqual({kind: 'solarWind', kp: expectedKp, isStale: false});
  });

  it('rises over the next hour when the newest wind has turned south', () => {
    expect(createTestFrame(LAST_FREE_FRAME_INDEX).source.kp).toBeGreaterThan(createTestConditions().estimatedKp.value);
  });

  it('uses solar wind throughout when only the last hour has been downloaded', () => {
    const solarWind = createWindDownload(-57, -3);

    const kinds = [0, LAST_FREE_FRAME_INDEX].map(index => createTestFrame(index, {solarWind}).source.kind);

    expect(kinds).toEqual(['solarWind', 'solarWind']);
  });

  it.each([
    ['missing', undefined],
    ['two hours old', createWindDownload(-300, -120)],
  ])('falls back to the forecast when solar wind is %s', (_description, solarWind) => {
    expect(createTestFrame(LAST_FREE_FRAME_INDEX, {solarWind}).source).toMatchObject({kind: 'forecast', kp: 2});
  });
});

describe('a forecast frame', () => {
  it('takes its Kp and verdict from the forecast row of its time', () => {
    expect(createTestFrame(LAST_FREE_FRAME_INDEX + 2)).toMatchObject({
      source: {kind: 'forecast', kp: 6},
      visibility: {verdict: 'Visible'},
    });
  });

  it('holds the last Kp after the last row', () => {
    expect(createTestFrame(LAST_FRAME_INDEX).source).toMatchObject({kind: 'heldForecast', kp: 3});
  });

  it('has no source and no verdict without a forecast', () => {
    expect(createTestFrame(LAST_FRAME_INDEX, {kpForecast: undefined})).toMatchObject({
      source: null,
      visibility: {verdict: null},
    });
  });
});
