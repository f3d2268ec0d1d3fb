import {bisectRight} from 'd3-array';

import {type CityList, getCity, loadCityList} from 'domain/cities/cityList';
import type {NamedLocation} from 'domain/location';

export const MAX_QUERY_LENGTH = 100;

const MAX_RESULT_COUNT = 20;

/** Letters that Unicode normalization does not split into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ß: 'ss',
  ł: 'l',
  ı: 'i',
  ħ: 'h',
  ə: 'e',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes case, diacritics and punctuation. The generator of the city list applies it to each name. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[.'‘’”ʻ`]/g, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter])
    .replace(/[\s,;/()–-]+/g, ' ')
    .replace(/\bsaint /g, 'st ')
    .trim();
}

/** Adds the cities whose line contains `pattern` and whose region has a word that starts with each of `regionWords`. */
function collectMatches(matches: Set<number>, cities: CityList, pattern: string, regionWords: string[]): void {
  const {searchText, lineOffsets} = cities;
  let offset = searchText.indexOf(pattern);
  while (offset >= 0 && matches.size < MAX_RESULT_COUNT) {
    const cityIndex = bisectRight(lineOffsets, offset) - 1;
    const region = cities.regions[cities.regionIndexes[cityIndex]];
    if (regionWords.every(word => ` ${normalizeSearchText(region)}`.includes(` ${word}`))) {
      matches.add(cityIndex);
    }
    offset = searchText.indexOf(pattern, offset + 1);
  }
}

/**
 * Returns exact names first, then names that start with `query`, names with a later word that does, and names followed
 * by their region ("perth scotland"). Within each group, larger towns come first.
 */
export function searchCities(query: string): NamedLocation[] {
  const name = query.length > MAX_QUERY_LENGTH ? '' : normalizeSearchText(query);
  if (name === '') {
    return [];
  }
  const cities = loadCityList();
  const matches = new Set<number>();
  for (const pattern of [`\n${name}\n`, `\n${name}`, ` ${name}`]) {
    collectMatches(matches, cities, pattern, []);
  }
  const words = name.split(' ');
  for (let wordCount = words.length - 1; wordCount > 0; wordCount--) {
    collectMatches(matches, cities, `\n${words.slice(0, wordCount).join(' ')}\n`, words.slice(wordCount));
  }
  return [...matches].map(cityIndex => getCity(cities, cityIndex));
}
