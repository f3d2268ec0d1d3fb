import lookUpTimeZone from '@photostructure/tz-lookup';

import {COORDINATE_SCALE, getCity, loadCityList, resolveLocationTimeZone} from 'domain/cities/cityList';
import type {NamedLocation} from 'domain/location';
import {computeAngularDistance, computeDistanceKm, type Coordinates} from 'domain/sphere';

/** Within this distance, a town gives a position its name and its time zone. */
const MAX_TOWN_DISTANCE_KM = 25;

function findNearestCity(position: Coordinates): NamedLocation {
  const cities = loadCityList();
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < cities.lats.length; index++) {
    const lat = cities.lats[index] / COORDINATE_SCALE;
    // The difference in latitude is a lower bound of the distance, and much cheaper.
    if (Math.abs(lat - position.lat) < nearestDistance) {
      const distance = computeAngularDistance(position, {lat, lon: cities.lons[index] / COORDINATE_SCALE});
      if (distance < nearestDistance) {
        nearestIndex = index;
        nearestDistance = distance;
      }
    }
  }
  return getCity(cities, nearestIndex);
}

/** Names a position after the nearest bundled town, without any request. */
export function describePosition({lat, lon}: Coordinates): NamedLocation {
  const city = findNearestCity({lat, lon});
  const distanceKm = Math.round(computeDistanceKm(city, {lat, lon}));
  if (distanceKm <= MAX_TOWN_DISTANCE_KM) {
    return {...city, lat, lon};
  }
  return {
    lat,
    lon,
    name: `Near ${city.name}`,
    region: city.region,
    distantTown: {name: city.name, distanceKm},
    timeZone: resolveLocationTimeZone(lookUpTimeZone(lat, lon), {lat, lon}),
  };
}
