import {composeSubstormAdvice, describeCoverageGap, describePhase} from 'content/substorm/phase';
import {createConditions, createTestFormatter} from 'tests/createConditions';

const formatter = createTestFormatter();

function createSubstormConditions(substormChanges, options = {}) {
  const conditions = createConditions(options);
  return {...conditions, substorm: {...conditions.substorm, ...substormChanges}};
}

describe('the advice at an onset', () => {
  it.each([
    ['a visible aurora', {liveKp: 6}, /^Go outside now\. Look /],
    ['overcast', {liveKp: 6, getCloud: () => 90}, /^Cloud is in the way/],
    ['daylight', {liveKp: 6, isoTime: '2026-11-05T12:00Z'}, /^Daylight/],
    ['a Possible verdict', {liveKp: 3.67}, /^A camera may catch/],
    ['a None verdict', {liveKp: 1}, /^No need to go out/],
  ])('agrees with Now for %s', (_name, options, expectedAdvice) => {
    expect(composeSubstormAdvice(createSubstormConditions({phase: 'Onset'}, options), 'UTC', formatter)).toMatch(
      expectedAdvice,
    );
  });
});

it('describePhase says that the onset is due when etaMin is 0', () => {
  const conditions = createSubstormConditions({phase: 'Growth', etaMin: 0, southwardMinutes: 55});

  expect(describePhase(conditions, formatter).headline).toBe('Onset is due');
});

it.each([0, 10])(
  'describePhase defines a substorm in plain words when Quiet, after %i southward minutes',
  southwardMinutes => {
    const {detail} = describePhase(createSubstormConditions({phase: 'Quiet', southwardMinutes}), formatter);

    expect(detail).toMatch(/^A substorm is a burst of bright, fast aurora\./);
    expect(detail).not.toContain('Bz');
  },
);

describe('describeCoverageGap', () => {
  it('does not claim that both satellites are on the day side when the nightside one has no data', () => {
    const conditions = createSubstormConditions(
      {nextNightsideAt: Date.parse('2026-11-05T03:08Z')},
      {isoTime: '2026-11-05T01:00Z'},
    );

    expect(describeCoverageGap(conditions, formatter)).toMatch(/^The only satellite reporting .* until 03:08\.$/);
  });

  it('names an unknown satellite', () => {
    expect(describeCoverageGap(createSubstormConditions({magnetometer: {satellite: 20}}), formatter)).toContain(
      'GOES-20',
    );
  });
});
