import {describeStormEvent} from 'content/history';
import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {summarizeYear} from 'domain/history/calendar';
import {extendArchive, getDayDate, getDayIndex, readMaxKp} from 'domain/history/kpArchive';
import {findRecordStorms} from 'domain/history/storms';
import {getObserver} from 'domain/observer';
import {computeStayOdds} from 'domain/planning/odds';
import {computeStayNights} from 'domain/planning/stay';
import {parseDailyKp} from 'network/dailyKp';
import {parseStormEvents} from 'network/stormEvents';
import {parseKpSource} from 'scripts/parseKpSource';
import {readRecording, readReferenceText} from 'tests/recordings/recordings';

const TODAY = '2026-11-07';
const sourceText = readReferenceText('data/Kp_ap_Ap_SN_F107_since_1932.txt.gz');
const archive = {days: parseKpSource(sourceText), isSample: false};

function readDate({days}, date) {
  return readMaxKp(days, getDayIndex(Date.parse(date)));
}

describe('acceptance check 12 on the real archive', () => {
  const summary = summarizeYear(archive, 1932, null, TODAY);
  const dailyKp = summary.months.flat();

  it('has 366 days in 1932', () => {
    expect(summary.measuredDayCount).toBe(366);
  });

  it('starts at Kp 3.33', () => {
    expect(dailyKp[0]).toBeCloseTo(3.33);
  });

  it('has the peak of 1932, Kp 8, on 30 May', () => {
    expect(Math.max(...dailyKp)).toBe(8);
    expect(getDayDate(dailyKp.indexOf(8))).toBe('1932-05-30');
  });

  it.each(['1941-09-19', '1989-03-13', '2003-10-29', '2024-05-11'])(
    'lists Kp 9 on %s among the record storms',
    date => {
      expect(findRecordStorms(archive)).toContainEqual({date, maxKp: 9});
    },
  );

  it('has 46 storm days in 2024', () => {
    expect(summarizeYear(archive, 2024, null, TODAY).stormDayCount).toBe(46);
  });
});

it('gives the odds of a stay in Edinburgh that a direct count of the source gives', () => {
  const {edinburgh} = SAMPLE_LOCATIONS;
  const rows = sourceText.match(/^\d{4} 03 (07|08|09|10|11) .*/gm).map(line => line.split(/\s+/).map(Number));
  const activeYears = new Set(rows.filter(row => Math.max(...row.slice(7, 15)) > 4.3).map(row => row[0]));

  const odds = computeStayOdds(archive, getObserver(edinburgh), computeStayNights(edinburgh, '2027-03-06', 5));

  expect(odds).toMatchObject({yearCount: 95, visible: {thresholdKp: 13 / 3, reachedYearCount: activeYears.size}});
});

describe('SWPC daily indices', () => {
  function readDays(date) {
    return parseDailyKp(readRecording(`other/swpc-daily-geomagnetic-indices-${date}.txt`));
  }

  it.each([
    ['2026-08-23', 2],
    ['2026-11-07', 5.33],
  ])('has 30 days, of which %s is in progress', (date, maxKp) => {
    expect(readDays(date).slice(29)).toEqual([{date, maxKp, hasEnded: false}]);
  });

  it('reads a row whose observatory columns run together', () => {
    expect(readDays(TODAY)).toContainEqual({date: '2026-11-03', maxKp: 2, hasEnded: true});
  });

  it('extends the archive by the day after its end', () => {
    const extendedArchive = extendArchive(archive, readDays(TODAY));

    expect(extendedArchive.days.slice(0, -1)).toBe(archive.days);
    expect(readDate(extendedArchive, TODAY)).toBeCloseTo(5.33);
  });
});

describe('DONKI', () => {
  it.each([
    ['2024-05-01-to-2024-05-15', [6.67, 9, 6.33]],
    ['2026-10-02-to-2026-11-15', [5.67, 7, 6]],
    ['2026-08-17-to-2026-10-01-empty', []],
  ])('reads the peaks of %s', (name, expectedPeaks) => {
    expect(parseStormEvents(readRecording(`donki/gst-${name}.json`)).map(event => event.peakKp)).toEqual(expectedPeaks);
  });

  it.each([
    ['2024-05-01-to-2024-05-15', 1, 'Lasted 39 hours, driven by 5 solar eruptions.'],
    ['2026-10-02-to-2026-11-15', 0, 'Lasted 3 hours, driven by fast solar wind.'],
  ])('describes a storm of %s', (name, eventIndex, expectedText) => {
    const events = parseStormEvents(readRecording(`donki/gst-${name}.json`));

    expect(describeStormEvent(events[eventIndex])).toBe(expectedText);
  });
});
