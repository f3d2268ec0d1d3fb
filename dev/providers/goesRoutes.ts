import {
  formatTimeTag,
  getScenarioMinute,
  listRowTimes,
  type ProviderRequest,
  type Routes,
} from 'dev/providers/wireFormat';
import {computeHoursFromMidnight} from 'domain/magnetometer';
import {computeCosine, DEGREES_PER_HOUR} from 'domain/sphere';
import {MINUTE_MS} from 'utils/duration';

const PUBLICATION_DELAY_MS = 2 * MINUTE_MS;
const ROW_COUNT = 358;
const QUIET_HP_NT = {noon: 112, midnight: 78};

function buildMagnetometer({scenario, time}: ProviderRequest, satellite: number): unknown {
  return listRowTimes(time - PUBLICATION_DELAY_MS, MINUTE_MS, ROW_COUNT).map(rowTime => {
    const nightFraction = (1 + computeCosine(DEGREES_PER_HOUR * computeHoursFromMidnight(satellite, rowTime))) / 2;
    const midnightHp = QUIET_HP_NT.midnight + scenario.getHpDisturbance(getScenarioMinute(scenario, rowTime));
    const Hp = QUIET_HP_NT.noon + nightFraction * (midnightHp - QUIET_HP_NT.noon);
    return {
      time_tag: `${formatTimeTag(rowTime)}Z`,
      satellite,
      He: 34,
      Hp,
      Hn: -1,
      total: Math.hypot(34, Hp),
      arcjet_flag: false,
    };
  });
}

export const GOES_ROUTES: Routes = {
  '/primary/magnetometers-6-hour.json': request => buildMagnetometer(request, 19),
  '/secondary/magnetometers-6-hour.json': request => buildMagnetometer(request, 18),
};
