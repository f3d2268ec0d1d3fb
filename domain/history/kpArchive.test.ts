import {encodeKp, extendArchive, getDayDate, getDayIndex, readMaxKp} from 'domain/history/kpArchive';
import {KP_VALUES} from 'domain/kp';
import {createKpArchive} from 'tests/history/createKpArchive';

function decodeDays({days}) {
  return [...days].map((_character, dayIndex) => readMaxKp(days, dayIndex));
}

describe('the encoding', () => {
  it('restores every Kp value and a missing day from one character each', () => {
    const values = [...KP_VALUES, null];

    expect(decodeDays({days: values.map(encodeKp).join('')})).toEqual(values);
  });

  it('uses only ASCII characters that JSON does not escape', () => {
    expect([...KP_VALUES, null].map(encodeKp).join('')).toMatch(/^[0-9a-z-]+$/);
  });

  it.each([-1, 3])('reads index %i, which is outside the archive, as missing', dayIndex => {
    expect(readMaxKp('333', dayIndex)).toBeNull();
  });
});

it.each(['1932-01-01', '1969-12-31', '2024-02-29'])('assigns the last minute of %s to that UTC day', date => {
  expect(getDayDate(getDayIndex(Date.parse(`${date}T23:59Z`)))).toBe(date);
});

describe('extendArchive', () => {
  const archive = createKpArchive('1932-01-03', {'1932-01-02': null});

  it('leaves the days between the archive and a recent day missing', () => {
    expect(decodeDays(extendArchive(archive, [{date: '1932-01-06', maxKp: 5}]))).toEqual([1, null, 1, null, null, 5]);
  });

  it('fills a missing day', () => {
    expect(decodeDays(extendArchive(archive, [{date: '1932-01-02', maxKp: 0}]))).toEqual([1, 0, 1]);
  });

  it('keeps the bundled value of a day that both sources have', () => {
    expect(extendArchive(archive, [{date: '1932-01-03', maxKp: 5}])).toEqual(archive);
  });

  it('ignores a day before 1932', () => {
    expect(extendArchive(archive, [{date: '1931-12-30', maxKp: 5}])).toEqual(archive);
  });
});
