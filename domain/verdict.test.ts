import {decideVerdict} from 'domain/verdict';

const THRESHOLDS = {tableKp: 4, overheadKp: 5, possibleKp: 3};
const QUIET_INPUT = {cellProbability: 0, viewProbability: 0, kp: 1, isSubstormActive: false};

it.each([
  ['Overhead', {cellProbability: 50}],
  ['Overhead', {cellProbability: 10, isSubstormActive: true}],
  ['None', {cellProbability: 9, isSubstormActive: true}],
  ['Overhead', {cellProbability: 20, kp: 5}],
  ['Visible', {cellProbability: 19, kp: 5}],
  ['Visible', {viewProbability: 10, kp: null}],
  ['Visible', {viewProbability: 7, kp: 4}],
  ['Visible', {kp: 4.67}],
  ['Possible', {viewProbability: 6.9, kp: 4.33}],
  ['Possible', {viewProbability: 7}],
  ['Possible', {kp: 3}],
  ['None', {viewProbability: 6.9, kp: 2.67}],
])('is %s for %j', (expectedVerdict, changes) => {
  expect(decideVerdict({...QUIET_INPUT, ...changes}, THRESHOLDS)).toBe(expectedVerdict);
});

it('needs Kp 3 for Overhead even where overheadKp is lower', () => {
  const input = {...QUIET_INPUT, cellProbability: 31, viewProbability: 33, kp: 2.67};

  expect(decideVerdict(input, {...THRESHOLDS, overheadKp: -0.5})).toBe('Visible');
});
