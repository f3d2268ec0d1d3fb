import {QUIET_ACTIVITY} from 'dev/activity';
import {runAlertCheck} from 'tasks/alerts/runAlertCheck';
import {MINUTE_MS} from 'utils/duration';

/**
 * Runs one background check for each of `kpValues`, 15 minutes apart and without substorms, and returns the verdicts.
 * Each value also replaces the preceding hour, because live Kp is that hour's maximum.
 */
export async function runCheckSequence(services, kpValues) {
  const verdicts = [];
  for (const [index, kp] of kpValues.entries()) {
    services.clock.advanceTime(index === 0 ? 0 : 15 * MINUTE_MS);
    services.devState.updateScenario({...QUIET_ACTIVITY, getKp: () => kp});
    verdicts.push((await runAlertCheck(services, 'background')).record.verdict);
  }
  return verdicts;
}
