import type {NamedLocation} from 'domain/location';
import type {Coordinates} from 'domain/sphere';
import {resolveTimeZone} from 'utils/timeZone';

/** Stored coordinates are whole hundredths of a degree. */
export const COORDINATE_SCALE = 100;

/** Parallel columns, in descending order of population. */
export interface CityList {
  names: string[];
  /** The normalized names, one per line. */
  searchNames: string;
  lats: number[];
  lons: number[];
  regionIndexes: number[];
  timeZoneIndexes: number[];
  regions: string[];
  timeZones: string[];
}

/** The list is large, so it is evaluated on first use instead of at launch. */
export function loadCityList(): CityList {
  return require('assets/data/cities.json') as CityList;
}

/** Falls back to the whole-hour offset of the longitude. */
export function resolveLocationTimeZone(timeZone: string, {lon}: Coordinates): string {
  return resolveTimeZone(timeZone, Math.round(lon / 15) * 60);
}

export function getCity(cities: CityList, index: number): NamedLocation {
  const coordinates = {lat: cities.lats[index] / COORDINATE_SCALE, lon: cities.lons[index] / COORDINATE_SCALE};
  return {
    ...coordinates,
    name: cities.names[index],
    region: cities.regions[cities.regionIndexes[index]],
    distantTown: null,
    timeZone: resolveLocationTimeZone(cities.timeZones[cities.timeZoneIndexes[index]], coordinates),
  };
}
