import {toByteArray} from 'base64-js';
import {bisectLeft} from 'd3-array';

import type {NamedLocation} from 'domain/location';
import {type Coordinates, DEGREES_PER_HOUR} from 'domain/sphere';
import {resolveTimeZone} from 'utils/timeZone';

/** Stored coordinates are whole hundredths of a degree. */
export const COORDINATE_SCALE = 100;

type NumericColumnName = 'lats' | 'lons' | 'regionIndexes' | 'timeZoneIndexes';

/** Parallel columns, in descending order of population. */
export interface CityFile {
  /** The normalized names, one per line. */
  searchNames: string;
  /** The names that `capitalizeWords` does not restore from `searchNames`, and their rows in ascending order. */
  spellings: {rowIndexes: number[]; names: string[]};
  /** Base64 of little-endian 16-bit integers, which is a third smaller than an array in Hermes bytecode. */
  packedColumns: Record<NumericColumnName, string>;
  regions: string[];
  timeZones: string[];
}

export interface CityList extends CityFile, Record<NumericColumnName, Int16Array> {
  /** Every normalized name between two line breaks, so that a native string search scans the whole list. */
  searchText: string;
  /** The position of each line break in `searchText`. */
  lineOffsets: number[];
}

let cityList: CityList | undefined;

function unpackColumn(base64: string): Int16Array {
  return new Int16Array(toByteArray(base64).buffer);
}

function indexCityFile(file: CityFile): CityList {
  const searchText = `\n${file.searchNames}\n`;
  const lineOffsets: number[] = [];
  for (let offset = 0; offset >= 0; offset = searchText.indexOf('\n', offset + 1)) {
    lineOffsets.push(offset);
  }
  const {lats, lons, regionIndexes, timeZoneIndexes} = file.packedColumns;
  return {
    ...file,
    searchText,
    lineOffsets,
    lats: unpackColumn(lats),
    lons: unpackColumn(lons),
    regionIndexes: unpackColumn(regionIndexes),
    timeZoneIndexes: unpackColumn(timeZoneIndexes),
  };
}

/** The list is large, so it is evaluated on first use instead of at launch. */
export function loadCityList(): CityList {
  cityList ??= indexCityFile(require('assets/data/cities.json') as CityFile);
  return cityList;
}

export function capitalizeWords(searchName: string): string {
  return searchName.replace(/\b[a-z]/g, letter => letter.toUpperCase());
}

function getCityName({spellings, searchText, lineOffsets}: CityList, index: number): string {
  const searchName = searchText.slice(lineOffsets[index] + 1, lineOffsets[index + 1]);
  const spellingIndex = bisectLeft(spellings.rowIndexes, index);
  return spellings.rowIndexes[spellingIndex] === index ? spellings.names[spellingIndex] : capitalizeWords(searchName);
}

/** Falls back to the whole-hour offset of the longitude. */
export function resolveLocationTimeZone(timeZone: string, {lon}: Coordinates): string {
  return resolveTimeZone(timeZone, Math.round(lon / DEGREES_PER_HOUR) * 60);
}

export function getCity(cities: CityList, index: number): NamedLocation {
  const coordinates = {lat: cities.lats[index] / COORDINATE_SCALE, lon: cities.lons[index] / COORDINATE_SCALE};
  return {
    ...coordinates,
    name: getCityName(cities, index),
    region: cities.regions[cities.regionIndexes[index]],
    distantTown: null,
    timeZone: resolveLocationTimeZone(cities.timeZones[cities.timeZoneIndexes[index]], coordinates),
  };
}
