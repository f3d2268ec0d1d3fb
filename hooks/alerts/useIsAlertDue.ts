import {selectAlertConditions} from 'domain/alerts/alertConditions';
import {evaluateAlert} from 'domain/alerts/rules';
import {useAlertSettings} from 'hooks/alerts/useAlertSettings';
import {useConditions} from 'hooks/useConditions';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {CHECK_STATE_STORE} from 'storage/checkState';

/** True when a check would deliver an alert for the conditions on screen. */
export function useIsAlertDue(): boolean {
  const timeZone = useServices().clock.getTimeZone();
  const {location, conditions} = useConditions();
  const {effectiveSettings} = useAlertSettings();
  const {alertState} = useStore(CHECK_STATE_STORE).value;
  const alertConditions = selectAlertConditions(conditions, {timeZone, locationId: location.id, canNotify: true});
  return evaluateAlert(alertConditions, effectiveSettings, alertState).event?.suppressedReason === null;
}
