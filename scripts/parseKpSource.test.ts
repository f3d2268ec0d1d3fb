import {encodeKp} from 'domain/history/kpArchive';
import {parseKpSource} from 'scripts/parseKpSource';
import {createKpSourceLine, createKpSourceLines} from 'tests/history/createKpSource';

/** Parses a source of three days in which `line` is line 3, the second day. */
function parseWithLine(line) {
  return parseKpSource(createKpSourceLines(3).with(2, line).join('\n'), '1932-01-03');
}

it.each([
  ['the maximum of a day', '0.000 8.667 1.000 1.000 1.000 1.000 1.000 4.000', 26 / 3],
  ['the maximum of the intervals that are present', `${'-1.000 '.repeat(7)}0.000`, 0],
  ['a day without values as missing', '-1.000 '.repeat(8), null],
])('encodes %s', (_description, kpColumns, expectedKp) => {
  expect(parseWithLine(createKpSourceLine(1, kpColumns))).toBe([7 / 3, expectedKp, 7 / 3].map(encodeKp).join(''));
});

it('accepts CRLF line endings', () => {
  expect(parseKpSource(`${createKpSourceLines(3).join('\r\n')}\r\n`, '1932-01-03')).toHaveLength(3);
});

it('omits a last day that is still in progress', () => {
  const lines = [...createKpSourceLines(2), createKpSourceLine(2, `2.000${' -1.000'.repeat(7)}`)];

  expect(parseKpSource(lines.join('\n'), '1932-01-02')).toHaveLength(2);
});

it.each([
  ['a truncated line', '1932 01 02 1 1.5', 'line 3: expected 28 columns, found 5'],
  ['a skipped day', createKpSourceLine(2), 'line 3: expected the date 1932-01-02, found 1932-01-03'],
  ['a repeated day', createKpSourceLine(0), 'line 3: expected the date 1932-01-02, found 1932-01-01'],
  ['a Kp that is not a number', createKpSourceLine(1, 'x '.repeat(8)), 'line 3: expected a Kp from 0 to 9'],
  ['a Kp above 9', createKpSourceLine(1, '9.333 '.repeat(8)), 'line 3: expected a Kp from 0 to 9'],
])('rejects %s with its line number', (_description, line, expectedMessage) => {
  expect(() => parseWithLine(line)).toThrow(expectedMessage);
});

it('rejects a source that was truncated between two lines', () => {
  expect(() => parseKpSource(`${createKpSourceLines(2).join('\n')}\n`, '1932-01-03')).toThrow(
    'line 3: the source ends here',
  );
});

it('rejects an empty source', () => {
  expect(() => parseKpSource('')).toThrow('line 1: the source ends here');
});
