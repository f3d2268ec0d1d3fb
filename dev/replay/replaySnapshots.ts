import {GRANTED_PERMISSIONS, parseDevSettings} from 'dev/devOptions';
import {DevState} from 'dev/devState';
import {createFakeCoreAdapters} from 'dev/fakeCoreAdapters';
import {MemoryStorage} from 'dev/fakes/MemoryStorage';
import {createHttpStub} from 'dev/providers/httpStub';
import {readCaptureTime, readSnapshotResponse} from 'dev/replay/snapshot';
import {seedOnboardedState} from 'dev/seedState';
import type {AlertEvent} from 'domain/alerts/event';
import {getFreshValue} from 'domain/freshness';
import type {Coordinates} from 'domain/sphere';
import type {SubstormPhase} from 'domain/substorm';
import type {Verdict} from 'domain/verdict';
import {createServices} from 'services/services';
import {type CheckResult, runAlertCheck} from 'tasks/alerts/runAlertCheck';
import {roundToDigits} from 'utils/math';

interface ReplayOptions extends Coordinates {
  isPro: boolean;
  timeZone: string;
}

/** Null stands for what is unknown, stale or was not downloaded. */
interface ReplayLine {
  at: string;
  verdict: Verdict | null;
  darkness: boolean;
  viewProbability: number | null;
  bearing: number | null;
  ovalSource: 'live' | 'model' | null;
  liveKp: number | null;
  windSpeed: number | null;
  bz: number | null;
  substormPhase: SubstormPhase | null;
  alerts: Pick<AlertEvent, 'level' | 'suppressedReason'>[];
  requests: string[];
}

function createReplayLine({conditions, events}: CheckResult, requests: string[]): ReplayLine {
  const {visibility, liveKp, substorm} = conditions;
  const {view} = visibility;
  return {
    at: new Date(conditions.time).toISOString(),
    verdict: visibility.verdict,
    darkness: visibility.isDark,
    viewProbability: view && roundToDigits(view.viewProbability, 1),
    bearing: view && view.bearing,
    ovalSource: view && view.source,
    liveKp: liveKp && roundToDigits(liveKp.value, 2),
    windSpeed: getFreshValue(conditions.windSpeed),
    bz: getFreshValue(conditions.bz),
    substormPhase: substorm.magnetometer && substorm.phase,
    alerts: events.map(({level, suppressedReason}) => ({level, suppressedReason})),
    requests,
  };
}

/** Runs one background check per snapshot. Each starts a new process's services, so only storage carries over. */
export async function replaySnapshots(
  directories: string[],
  {lat, lon, isPro, timeZone}: ReplayOptions,
): Promise<ReplayLine[]> {
  const devState = new DevState(parseDevSettings({...GRANTED_PERMISSIONS, subscription: isPro ? 'pro' : 'free'}));
  devState.updateScenario({location: {name: 'Replay', region: '', distantTown: null, lat, lon, timeZone}});
  devState.clock.timeZone = timeZone;
  const adapters = createFakeCoreAdapters(devState, new MemoryStorage());
  await seedOnboardedState(createServices(adapters));

  const lines: ReplayLine[] = [];
  for (const directory of directories) {
    const requests: string[] = [];
    const http = createHttpStub(url => {
      requests.push(url);
      return readSnapshotResponse(directory, url);
    });
    devState.clock.setTime(readCaptureTime(directory));
    const result = await runAlertCheck(createServices({...adapters, http}), 'background');
    if (result === null) {
      throw new Error(`runAlertCheck found no selected location for directory ${directory}`);
    }
    lines.push(createReplayLine(result, requests));
  }
  return lines;
}
