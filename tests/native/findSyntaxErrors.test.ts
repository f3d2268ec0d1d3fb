import {findSyntaxErrors} from 'tests/native/findSyntaxErrors';

const SOURCES = [
  ['kotlin', 'class Lens {\n  fun getIso(): Int {\n    return maxOf(1, 2)\n  }\n}\n'],
  ['swift', 'struct Lens {\n  func getIso() -> Int {\n    return max(1, 2)\n  }\n}\n'],
];

it.each(SOURCES)('accepts valid %s', (language, source) => {
  expect(findSyntaxErrors(language, source)).toEqual([]);
});

it.each(SOURCES)('reports an unclosed brace in %s', (language, source) => {
  expect(findSyntaxErrors(language, source.slice(0, -2))).not.toEqual([]);
});
