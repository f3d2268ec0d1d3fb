import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {getDayDate} from 'domain/history/kpArchive';
import {createNight} from 'domain/night';
import {getObserver} from 'domain/observer';
import {computeStayOdds, findLowestOverheadKp, findNightDayIndex} from 'domain/planning/odds';
import {computeStayNights} from 'domain/planning/stay';
import {computeVisibility} from 'domain/visibility';
import {createKpArchive} from 'tests/history/createKpArchive';

const {tromso, edinburgh, duluth, hobart} = SAMPLE_LOCATIONS;
const MIAMI = {lat: 25.77, lon: -80.19, timeZone: 'America/New_York'};
const PARIS = {lat: 48.85, lon: 2.35, timeZone: 'Europe/Paris'};

/** The archive covers 1932 to 1935. In Tromsø, its default Kp is Visible and Kp 3 is Overhead. */
function computeOdds(firstNightDate, nightCount, kpByDate = {}, location = tromso) {
  const nights = computeStayNights(location, firstNightDate, nightCount);
  return computeStayOdds(createKpArchive('1935-12-31', kpByDate), getObserver(location), nights);
}

describe('findLowestOverheadKp', () => {
  it('is the first third at which the modeled verdict at magnetic local time 23 is Overhead', () => {
    const observer = getObserver(edinburgh);
    const time = Date.parse('2024-10-10T22:39Z');
    const lowestKp = findLowestOverheadKp(observer);

    const verdicts = [lowestKp - 1 / 3, lowestKp].map(kp => computeVisibility({observer, time, kp}).verdict);

    expect(verdicts).toEqual(['Visible', 'Overhead']);
  });

  it('is Kp 3 under the quiet oval', () => {
    expect(findLowestOverheadKp(getObserver(tromso))).toBe(3);
  });
});

it.each([
  ['Tromsø', tromso, '2027-03-08'],
  ['Hobart', hobart, '2027-03-08'],
  ['Edinburgh', edinburgh, '2027-03-09'],
  ['Duluth', duluth, '2027-03-09'],
  ['the Chatham Islands', {lon: -176.56, timeZone: 'Pacific/Chatham'}, '2027-03-08'],
])('maps the night of 8 March in %s to the UTC day of its solar midnight', (_name, {lon, timeZone}, expectedDate) => {
  expect(getDayDate(findNightDayIndex(createNight('2027-03-08', timeZone), lon))).toBe(expectedDate);
});

describe('computeStayOdds', () => {
  it('counts a year once, however many of its days reached the threshold', () => {
    const odds = computeOdds('2027-03-06', 3, {'1932-03-06': 5, '1932-03-07': 5, '1934-03-08': 3});

    expect(odds).toEqual({
      darkNightCount: 3,
      yearCount: 4,
      visible: {thresholdKp: 1, reachedYearCount: 4},
      overhead: {thresholdKp: 3, reachedYearCount: 2},
    });
  });

  it('ignores the days next to the window', () => {
    expect(computeOdds('2027-03-06', 3, {'1932-03-05': 9, '1933-03-09': 9}).overhead.reachedYearCount).toBe(0);
  });

  it('continues a window across New Year into the next year', () => {
    expect(
      computeOdds('2026-12-31', 2, {'1932-01-01': 9, '1933-12-31': 9, '1934-01-01': 9}).overhead.reachedYearCount,
    ).toBe(1);
  });

  it('leaves out a window that ends after the archive', () => {
    expect(computeOdds('2026-12-31', 2).yearCount).toBe(3);
  });

  it('leaves out a year with a missing day, even if another day reached the threshold', () => {
    const odds = computeOdds('2027-03-06', 3, {'1933-03-06': 9, '1933-03-07': null});

    expect(odds).toMatchObject({yearCount: 3, overhead: {reachedYearCount: 0}});
  });

  it('reads 29 February as 1 March in a common year', () => {
    const odds = computeOdds('2028-02-29', 1, {'1932-02-29': 9, '1933-03-01': 9, '1934-02-28': 9});

    expect(odds).toMatchObject({yearCount: 4, overhead: {reachedYearCount: 2}});
  });

  it('keeps the length of a window that spans 29 February in a leap year', () => {
    expect(computeOdds('2027-02-28', 2, {'1932-03-01': 9, '1933-03-01': 9}).overhead.reachedYearCount).toBe(1);
  });

  it('skips the nights without darkness', () => {
    const odds = computeOdds('2026-08-29', 5, {'1932-08-29': 9, '1933-09-02': 9});

    expect(odds).toMatchObject({darkNightCount: 2, overhead: {reachedYearCount: 1}});
  });

  it('counts no year when no night is dark', () => {
    expect(computeOdds('2027-06-21', 14)).toMatchObject({darkNightCount: 0, yearCount: 0});
  });

  it('has no Overhead odds in Paris', () => {
    expect(computeOdds('2027-03-06', 3, {}, PARIS)).toMatchObject({visible: {reachedYearCount: 0}, overhead: null});
  });

  it('has no odds in Miami', () => {
    expect(computeOdds('2027-03-06', 3, {}, MIAMI)).toMatchObject({visible: null, overhead: null});
  });
});
