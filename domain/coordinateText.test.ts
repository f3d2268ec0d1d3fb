import {parseCoordinate, parseCoordinatePair} from 'domain/coordinateText';

describe('parseCoordinate', () => {
  it.each(['64.15', '64,15', ' 64.15 N ', '64.15n', 'N 64,15', '+64.15°', '64°09′00″N', "64° 9'"])(
    'reads the latitude %p',
    text => {
      expect(parseCoordinate(text, 'lat').degrees).toBeCloseTo(64.15);
    },
  );

  it.each(['-21.9', '−21.9', '–21,9', '21.9 W', '-21.9 w'])('reads the longitude %p', text => {
    expect(parseCoordinate(text, 'lon')).toEqual({degrees: -21.9});
  });

  it.each([
    [' ', 'empty'],
    ['north', 'unreadable'],
    ['1e1', 'unreadable'],
    ["64°75'", 'unreadable'],
    ['6'.repeat(100_000), 'unreadable'],
    ['90.1', 'outOfRange'],
    ['64 E', 'wrongHemisphere'],
    ['-64 N', 'conflictingSign'],
  ])('names the problem of an invalid latitude (%#)', (text, problem) => {
    expect(parseCoordinate(text, 'lat')).toEqual({problem});
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    '64.15, -21.9',
    '64.15,-21.9',
    '(64.15, −21.9)',
    '64,15 -21,9',
    '64,15; -21,9',
    '64,15, -21,9',
    '64.15\t-21.9',
    '64.15° N, 21.9° W',
    'N 64.15 W 21.9',
    '21.9W 64.15N',
    `64°09'00.0"N 21°54'00.0"W`,
  ])('reads %p', text => {
    expect(parseCoordinatePair(text)).toEqual({lat: expect.closeTo(64.15), lon: expect.closeTo(-21.9)});
  });

  it.each(['64,15', '64,15,21', 'Tromsø, Norway', '95, 10'])('does not guess a pair from %p', text => {
    expect(parseCoordinatePair(text)).toBeNull();
  });
});
