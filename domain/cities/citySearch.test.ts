import {searchCities} from 'domain/cities/citySearch';

it.each([
  ['tromso', 'Tromsø'],
  ['  TROMSÖ ', 'Tromsø'],
  ['Tromsø, Norway', 'Tromsø'],
  ['reykjavik', 'Reykjavík'],
  ['isafjordur', 'Ísafjörður'],
  ['thorlakshofn', 'Þorlákshöfn'],
  ['saariselka', 'Saariselkä'],
  ['utqiaġvik', 'Utqiagvik'],
  ['saint john’s newfoundland', "St. John's"],
  ['edinb', 'Edinburgh'],
  ['tekapo', 'Lake Tekapo'],
])('finds %p', (query, expectedName) => {
  expect(searchCities(query)[0].name).toBe(expectedName);
});

it('lists the larger of two towns with one name first', () => {
  expect(searchCities('perth')[0].region).toBe('Western Australia, Australia');
});

it('narrows a name by its region', () => {
  expect(searchCities('perth scotland')[0]).toMatchObject({
    region: 'Scotland, United Kingdom',
    timeZone: 'Europe/London',
  });
});

it.each(['', ' , ', '.*', 'a'.repeat(100_000)])('finds nothing for text without a name (%#)', query => {
  expect(searchCities(query)).toEqual([]);
});
