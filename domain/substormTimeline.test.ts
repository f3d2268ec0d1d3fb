import {computeSubstormTimeline} from 'domain/substormTimeline';
import {MINUTE_MS} from 'utils/duration';

const TIME = Date.parse('2026-10-06T05:00Z');

function createBzSample(ageMinutes, value) {
  return {time: TIME - ageMinutes * MINUTE_MS, value};
}

it('averages the samples of each 5 minutes and leaves a bin without samples null', () => {
  const {bins} = computeSubstormTimeline(
    null,
    [createBzSample(11, 3), createBzSample(5, -4), createBzSample(1, -8)],
    TIME,
  );

  expect(bins.slice(-3).map(bin => bin.bz)).toEqual([3, null, -6]);
});

it('omits samples older than 6 hours', () => {
  expect(computeSubstormTimeline(null, [createBzSample(361, -4)], TIME).bzSamples).toEqual([]);
});

it('flags the bin that holds a rise', () => {
  const rise = {time: TIME - 7 * MINUTE_MS, hp: 75};

  const {bins} = computeSubstormTimeline({samples: [rise], rises: [rise]}, [], TIME);

  expect(bins.filter(bin => bin.hasRise)).toMatchObject([{start: TIME - 10 * MINUTE_MS, hp: 75}]);
});
