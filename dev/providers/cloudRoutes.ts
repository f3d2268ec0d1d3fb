import {
  formatTimeTag,
  getScenarioMinute,
  listRowTimes,
  type ProviderRequest,
  type Routes,
} from 'dev/providers/wireFormat';
import {computeAngularDistance} from 'domain/sphere';
import {HOUR_MS} from 'utils/duration';

function buildCloudForecast({scenario, time, url}: ProviderRequest): unknown {
  const [lat, lon, pastHourCount, forecastHourCount] = ['latitude', 'longitude', 'past_hours', 'forecast_hours'].map(
    name => Number(url.searchParams.get(name)),
  );
  // Elsewhere, the scenario's weather is shifted in time, so that saved locations differ.
  const shiftMinutes = 60 * (Math.floor(4 * computeAngularDistance(scenario.location, {lat, lon})) % 36);
  const hourTimes = listRowTimes(time + (forecastHourCount - 1) * HOUR_MS, HOUR_MS, pastHourCount + forecastHourCount);
  const cloudTotals = hourTimes.map(hourTime =>
    Math.round(scenario.getCloud(getScenarioMinute(scenario, hourTime) + shiftMinutes)),
  );
  return {
    latitude: lat,
    longitude: lon,
    utc_offset_seconds: 0,
    timezone: 'GMT',
    hourly: {
      time: hourTimes.map(hourTime => formatTimeTag(hourTime).slice(0, 16)),
      cloud_cover: cloudTotals,
      cloud_cover_low: cloudTotals.map(cloudTotal => Math.round(cloudTotal ** 2 / 130)),
    },
  };
}

export const CLOUD_ROUTES: Routes = {'/v1/forecast': buildCloudForecast};
