import {loadDevKpArchive} from 'dev/fakes/kpArchive';
import {getDayIndex, readMaxKp} from 'domain/history/kpArchive';
import {dailyKpFeed, parseDailyKp} from 'network/dailyKp';
import {createTestServices} from 'tests/createTestServices';

const ENDED_DAY = '1.00  2.33  5.67  1.00  1.00  1.00  1.00  0.00';

function createRow(date, kpColumns = ENDED_DAY) {
  return `${date}     7 -1-1-1-1-1-1 2 2    82  2 3 5 4 5 8 8 4    46   ${kpColumns}\n`;
}

async function downloadDays(body, storedDays) {
  const services = await createTestServices();
  services.providers.overrides.set('daily-geomagnetic-indices', () => ({status: 200, body}));
  return dailyKpFeed.downloadValue(services, storedDays);
}

describe('parseDailyKp', () => {
  it('reads the maximum of the last eight columns below the header', () => {
    expect(parseDailyKp(`:Issued: 2130 UT 07 Nov 2026\n# Date\n${createRow('2026 10 01')}`)).toEqual([
      {date: '2026-10-01', maxKp: 5.67, hasEnded: true},
    ]);
  });

  it('marks a day whose last interval is missing as not ended', () => {
    expect(parseDailyKp(createRow('2026 10 01', `2.00${' -1.00'.repeat(7)}`))).toEqual([
      {date: '2026-10-01', maxKp: 2, hasEnded: false},
    ]);
  });

  it.each([
    ['a day without any value', createRow('2026 10 02', ' -1.00'.repeat(8))],
    ['an impossible date', createRow('2026 02 30')],
    ['a truncated row', createRow('2026 10 02', '1.00  2.33')],
  ])('skips %s', (_description, row) => {
    expect(parseDailyKp(createRow('2026 10 01') + row)).toHaveLength(1);
  });

  it('rejects a body without a valid row', () => {
    expect(() => parseDailyKp('<html>Moved</html>')).toThrow('no valid row');
  });
});

describe('dailyKpFeed', () => {
  it('keeps the stored days that SWPC no longer serves', async () => {
    const days = await downloadDays(createRow('2026 10 01'), [{date: '2026-07-01', maxKp: 3, hasEnded: true}]);

    expect(days.map(day => day.date)).toEqual(['2026-07-01', '2026-10-01']);
  });

  it('discards a stored day that was never completed', async () => {
    const days = await downloadDays(createRow('2026 10 01'), [{date: '2026-07-01', maxKp: 3, hasEnded: false}]);

    expect(days.map(day => day.date)).toEqual(['2026-10-01']);
  });

  it('replaces a stored day with its revision', async () => {
    const days = await downloadDays(createRow('2026 10 01'), [{date: '2026-10-01', maxKp: 7, hasEnded: true}]);

    expect(days.map(day => day.maxKp)).toEqual([5.67]);
  });

  it('discards a day in the future', async () => {
    expect(await downloadDays(createRow('9999 01 01'))).toEqual([]);
  });

  it('receives the values of the dev archive from the fake provider', async () => {
    const days = await dailyKpFeed.downloadValue(await createTestServices());

    const earlyDays = days.slice(0, 20);
    const archiveValues = earlyDays.map(day => readMaxKp(loadDevKpArchive().days, getDayIndex(Date.parse(day.date))));
    expect(days).toHaveLength(30);
    expect(earlyDays.map(day => day.maxKp)).toEqual(archiveValues.map(kp => expect.closeTo(kp, 2)));
  });
});
