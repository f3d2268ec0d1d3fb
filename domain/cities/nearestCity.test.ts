import {describePosition} from 'domain/cities/nearestCity';

it('keeps the position and takes the name of the town', () => {
  expect(describePosition({lat: 69.66, lon: 18.95})).toMatchObject({
    lat: 69.66,
    lon: 18.95,
    name: 'Tromsø',
    distantTown: null,
  });
});

it('prefers the time zone of a border town to the lookup by coordinates', () => {
  expect(describePosition({lat: 69.05, lon: 20.79}).timeZone).toBe('Europe/Helsinki');
});

it('gives the distance to a town that is far away', () => {
  expect(describePosition({lat: 68, lon: -150.18})).toMatchObject({
    name: 'Near Coldfoot',
    distantTown: {name: 'Coldfoot', distanceKm: 83},
  });
});
