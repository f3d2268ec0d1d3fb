import type {DevSettings} from 'dev/devOptions';
import {FakeClock} from 'dev/fakes/FakeClock';
import {type Scenario, SCENARIOS} from 'dev/scenarios';
import {MINUTE_MS} from 'utils/duration';

/** The scenario, settings and clock that every fake reads. A test changes them between steps. */
export class DevState {
  scenario: Scenario;
  readonly clock: FakeClock;

  constructor(
    public settings: DevSettings,
    private readonly saveSettings?: (settings: DevSettings) => void,
  ) {
    this.scenario = SCENARIOS[settings.scenario];
    const offsetMs = this.scenario.network === 'live' ? 0 : Number(settings.clockOffsetMinutes) * MINUTE_MS;
    this.clock = new FakeClock(this.scenario.startTime + offsetMs, this.scenario.location.timeZone);
  }

  updateSettings(changes: Partial<DevSettings>): void {
    this.settings = {...this.settings, ...changes};
    this.saveSettings?.(this.settings);
  }

  updateScenario(changes: Partial<Scenario>): void {
    this.scenario = {...this.scenario, ...changes};
  }
}
