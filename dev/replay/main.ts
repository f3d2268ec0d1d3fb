import {parseArgs} from 'node:util';

import {describeCoordinateProblem} from 'content/location';
import {replaySnapshots} from 'dev/replay/replaySnapshots';
import {type Axis, parseCoordinate} from 'domain/coordinateText';

const USAGE = 'Usage: npm run -s replay -- --lat=60.17 --lon=24.94 [--pro] DIRECTORY...';

function parseAxisOption(text: string, axis: Axis): number {
  const result = parseCoordinate(text, axis);
  if ('problem' in result) {
    throw new Error(`--${axis}: ${describeCoordinateProblem(result.problem, axis)}`);
  }
  return result.degrees;
}

async function runReplay(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      lat: {type: 'string', default: ''},
      lon: {type: 'string', default: ''},
      pro: {type: 'boolean', default: false},
    },
  });
  if (positionals.length === 0) {
    throw new Error('expected at least one snapshot DIRECTORY');
  }
  const lines = await replaySnapshots(positionals, {
    lat: parseAxisOption(values.lat, 'lat'),
    lon: parseAxisOption(values.lon, 'lon'),
    isPro: values.pro,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  lines.forEach(line => console.log(JSON.stringify(line)));
}

// Standard output holds only the JSON lines, so the app's log goes to standard error.
console.info = console.error;

runReplay().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
