import type {CloudHour} from 'domain/cloud';
import type {Download} from 'domain/freshness';
import type {KpForecastPoint, KpSample} from 'domain/kp';
import type {MagnetometerSeries} from 'domain/magnetometer';
import type {OvalGrid} from 'domain/oval';
import type {Sample} from 'domain/series';
import type {SolarWindSample} from 'domain/solarWind';

/** NOAA's geomagnetic storm, radiation storm and radio blackout levels, from 0 to 5. Null when not issued. */
export interface StormScales extends Sample {
  gScale: number | null;
  sScale: number | null;
  rScale: number | null;
}

/** The last successful download of each feed. A feed that never loaded is undefined. */
export interface FeedData {
  kp?: Download<KpSample[]>;
  minuteKp?: Download<KpSample[]>;
  kpForecast?: Download<KpForecastPoint[]>;
  scales?: Download<StormScales>;
  solarWind?: Download<SolarWindSample[]>;
  fallbackSolarWind?: Download<SolarWindSample[]>;
  oval?: Download<OvalGrid>;
  primaryGoes?: Download<MagnetometerSeries>;
  secondaryGoes?: Download<MagnetometerSeries>;
  cloud?: Download<CloudHour[]>;
}
