import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';

import {replaySnapshots} from 'dev/replay/replaySnapshots';
import {HELSINKI} from 'tests/coordinates';
import {getSnapshotDirectory} from 'tests/recordings/recordings';

const QUIET_DIRECTORY = getSnapshotDirectory('2027-01-02T1729Z-quiet');

async function replayHelsinkiStorm(isPro) {
  const directories = readdirSync(getSnapshotDirectory('2026-10-10-storm')).map(name =>
    getSnapshotDirectory(`2026-10-10-storm/${name}`),
  );
  const lines = await replaySnapshots(directories, {...HELSINKI, isPro, timeZone: 'Europe/Helsinki'});
  return lines.flatMap(({at, alerts}) => alerts.map(({level}) => `${level} ${at.slice(11, 16)}`));
}

it('gives a free user two alerts in the Helsinki storm', async () => {
  expect(await replayHelsinkiStorm(false)).toEqual(['VISIBLE 17:04', 'GO 17:49']);
});

it('gives a Pro user three alerts in the Helsinki storm', async () => {
  expect(await replayHelsinkiStorm(true)).toEqual(['VISIBLE 17:04', 'VISIBLE 17:19', 'GO 17:49']);
});

it('sends coordinates only in the cloud request, rounded to 0.1°', async () => {
  const [{requests}] = await replaySnapshots([QUIET_DIRECTORY], {
    lat: 69.6492,
    lon: 18.9353,
    isPro: false,
    timeZone: 'Europe/Oslo',
  });

  expect(requests.filter(url => /69|18\.|\?/.test(url))).toEqual([
    expect.stringMatching(/^https:\/\/api\.open-meteo\.com\/v1\/forecast\?latitude=69\.6&longitude=18\.9&/),
  ]);
});

it('prints one JSON line for a snapshot on the command line', () => {
  const output = execFileSync('npm', ['run', '-s', 'replay', '--', '--lat=69.65', '--lon=18.96', QUIET_DIRECTORY], {
    stdio: 'pipe',
  });

  expect(JSON.parse(output)).toMatchObject({
    verdict: 'Visible',
    viewProbability: 33.7,
    ovalSource: 'live',
    alerts: [{level: 'VISIBLE', suppressedReason: null}],
  });
});
