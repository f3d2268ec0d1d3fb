import {type Activity, createCurve, QUIET_ACTIVITY, STORM_ACTIVITY} from 'dev/activity';
import type {DevSettings} from 'dev/devOptions';
import type {NamedLocation} from 'domain/location';

/** The data from which the clock, the position and every provider response are derived. */
export interface Scenario extends Activity {
  location: NamedLocation;
  startTime: number;
  /** Total cloud cover at `location`, in percent, by the minutes since `startTime`. */
  getCloud: (minute: number) => number;
  /** `unresponsive` accepts requests and never answers. `live` sends them to the real providers. */
  network: 'online' | 'offline' | 'unresponsive' | 'live';
  /** A request whose URL contains one of these gets HTTP 503. */
  failingUrlParts: string[];
  /** When set, NOAA's feeds stopped updating at this time. */
  frozenAt?: number;
}

function createLocation(name: string, region: string, lat: number, lon: number, timeZone: string): NamedLocation {
  return {name, region, lat, lon, timeZone, distantTown: null};
}

export const SAMPLE_LOCATIONS = {
  duluth: createLocation('Duluth', 'Minnesota, United States', 46.7833, -92.1066, 'America/Chicago'),
  edinburgh: createLocation('Edinburgh', 'Scotland, United Kingdom', 55.95, -3.19, 'Europe/London'),
  hobart: createLocation('Hobart', 'Tasmania, Australia', -42.88, 147.33, 'Australia/Hobart'),
  tromso: createLocation('Tromsø', 'Troms, Norway', 69.65, 18.96, 'Europe/Oslo'),
};

// prettier-ignore
const getFairCloudByHour = createCurve([[-8, 55], [-3, 25], [-1, 6], [3, 4], [6, 60], [11, 92], [18, 45], [24, 28], [30, 12], [42, 30], [48, 56], [56, 64], [62, 85], [70, 20]]);
// prettier-ignore
const getOvercastCloudByHour = createCurve([[-6, 80], [-1, 90], [1, 90], [8, 100], [16, 60], [22, 10], [50, 35]]);

const STORM: Scenario = {
  ...STORM_ACTIVITY,
  location: SAMPLE_LOCATIONS.duluth,
  startTime: Date.parse('2026-10-05T22:41:00-05:00'),
  getCloud: minute => getFairCloudByHour(minute / 60),
  network: 'online',
  failingUrlParts: [],
};

const QUIET: Scenario = {
  ...STORM,
  ...QUIET_ACTIVITY,
  location: SAMPLE_LOCATIONS.edinburgh,
  startTime: Date.parse('2026-11-05T22:10:00Z'),
};

export const SCENARIOS: Record<DevSettings['scenario'], Scenario> = {
  storm: STORM,
  quiet: QUIET,
  daylight: {...QUIET, startTime: Date.parse('2026-11-05T15:55:00Z')},
  overcast: {...STORM, getCloud: minute => getOvercastCloudByHour(minute / 60)},
  southernHemisphere: {...STORM, location: SAMPLE_LOCATIONS.hobart, startTime: Date.parse('2026-08-19T22:41:00+10:00')},
  polarSummer: {...QUIET, location: SAMPLE_LOCATIONS.tromso, startTime: Date.parse('2026-06-21T23:30:00+02:00')},
  offline: {...STORM, network: 'offline'},
  offlineWithoutCache: {...STORM, network: 'offline'},
  oneFeedFailing: {...STORM, failingUrlParts: ['open-meteo']},
  allFeedsFailing: {...STORM, failingUrlParts: ['https://']},
  frozenFeeds: {...STORM, frozenAt: Date.parse('2026-10-05T21:50:00-05:00')},
  loading: {...STORM, network: 'unresponsive'},
  liveProviders: {...STORM, location: SAMPLE_LOCATIONS.tromso, startTime: Date.now(), network: 'live'},
};
