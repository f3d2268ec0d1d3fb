import {readdirSync} from 'node:fs';

import {replaySnapshots} from 'dev/replay/replaySnapshots';
import {readCaptureTime} from 'dev/replay/snapshot';
import {findRisingSamples} from 'domain/magnetometer';
import {extractValues} from 'domain/series';
import {detectSubstorm} from 'domain/substorm';
import {parseMagnetometer} from 'network/goes';
import {parseSolarWind} from 'network/solarWind';
import {getSnapshotDirectory, readRecording} from 'tests/recordings/recordings';

const ONSET_SNAPSHOT = '2026-10-09T0923Z-substorm-onset';
const ARCJET_SNAPSHOT = '2026-10-06T1222Z-arcjet';
const ARCJET_START_TIME = Date.parse('2026-10-06T12:17Z');
const STORM_SNAPSHOTS = readdirSync(getSnapshotDirectory('2026-10-10-storm')).map(name => `2026-10-10-storm/${name}`);
const FAIRBANKS = {lat: 64.84, lon: -147.72, timeZone: 'America/Anchorage'};

function readMagnetometerText(snapshot, feedName) {
  return readRecording(`snapshots/${snapshot}/goes-${feedName}-magnetometers-6-hour.json`);
}

function detectInSnapshot(snapshot) {
  const solarWind = parseSolarWind(readRecording(`snapshots/${snapshot}/propagated-solar-wind-1-hour.json`));
  const magnetometers = ['primary', 'secondary'].map(name => parseMagnetometer(readMagnetometerText(snapshot, name)));
  const bzSamples = extractValues(solarWind, sample => sample.bz);
  return detectSubstorm(bzSamples, magnetometers, readCaptureTime(getSnapshotDirectory(snapshot)));
}

it('the recorded onset is Onset', () => {
  expect(detectInSnapshot(ONSET_SNAPSHOT).phase).toBe('Onset');
});

it.each([ARCJET_SNAPSHOT, ...STORM_SNAPSHOTS])('%s has a known phase and no onset', snapshot => {
  expect(['Quiet', 'Growth']).toContain(detectInSnapshot(snapshot).phase);
});

it('the arcjet firing counts as a rise only when its flag is ignored', () => {
  const flaggedText = readMagnetometerText(ARCJET_SNAPSHOT, 'secondary');
  const hasArcjetRise = text => findRisingSamples(parseMagnetometer(text)).some(({time}) => time >= ARCJET_START_TIME);

  expect(hasArcjetRise(flaggedText)).toBe(false);
  expect(hasArcjetRise(flaggedText.replaceAll('true', 'false'))).toBe(true);
});

it('replay reports the recorded onset', async () => {
  const [line] = await replaySnapshots([getSnapshotDirectory(ONSET_SNAPSHOT)], {...FAIRBANKS, isPro: false});

  expect(line.substormPhase).toBe('Onset');
});

it('replay finds no onset in the storm, with Bz accumulated across its snapshots', async () => {
  // Yakutsk is dark in every snapshot, so each check downloads the magnetometers.
  const yakutsk = {lat: 62.03, lon: 129.73, timeZone: 'Asia/Yakutsk'};

  const lines = await replaySnapshots(STORM_SNAPSHOTS.map(getSnapshotDirectory), {...yakutsk, isPro: false});

  expect(new Set(lines.map(line => line.substormPhase))).toEqual(new Set(['Quiet', 'Growth']));
});
