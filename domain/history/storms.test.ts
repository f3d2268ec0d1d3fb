import {buildStormTimeline, findRecordStorms, splitMonth} from 'domain/history/storms';
import {createKpArchive} from 'tests/history/createKpArchive';

it.each([
  [1, '2024-02', 29],
  [11, '2024-12', 31],
])('splits month index %i into two adjacent ranges', (monthIndex, prefix, dayCount) => {
  expect(splitMonth({year: 2024, monthIndex})).toEqual([
    {startDate: `${prefix}-01`, endDate: `${prefix}-15`},
    {startDate: `${prefix}-16`, endDate: `${prefix}-${dayCount}`},
  ]);
});

describe('buildStormTimeline', () => {
  const month = {year: 1932, monthIndex: 4};
  const archive = createKpArchive('1932-12-31', {
    '1932-05-09': 4.33,
    '1932-05-10': 8,
    '1932-05-11': 9,
    '1932-05-12': 5,
  });

  it('lists the storm days of the archive, newest first, when there are no events', () => {
    expect(buildStormTimeline(archive, month, []).map(entry => entry.date)).toEqual([
      '1932-05-12',
      '1932-05-11',
      '1932-05-10',
    ]);
  });

  it('lists an event in place of the days that it covers', () => {
    const event = {start: Date.parse('1932-05-10T15:00Z'), end: Date.parse('1932-05-12T00:00Z'), peakKp: 9};

    expect(buildStormTimeline(archive, month, [event])).toEqual([
      {date: '1932-05-12', peakKp: 5, event: null},
      {date: '1932-05-10', peakKp: 9, event},
    ]);
  });
});

describe('findRecordStorms', () => {
  it('returns the first day of each run of the highest Kp, newest first', () => {
    const archive = createKpArchive('1932-12-31', {
      '1932-02-01': 9,
      '1932-02-02': 9,
      '1932-05-30': 8.67,
      '1932-09-01': 9,
    });

    expect(findRecordStorms(archive)).toEqual([
      {date: '1932-09-01', maxKp: 9},
      {date: '1932-02-01', maxKp: 9},
    ]);
  });

  it('returns nothing for an archive without a storm', () => {
    expect(findRecordStorms(createKpArchive('1932-12-31'))).toEqual([]);
  });
});
