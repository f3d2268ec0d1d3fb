import {useEffect, useRef} from 'react';

import {computeIntervalMinutes} from 'domain/alerts/cadence';
import {getVerdictRank} from 'domain/verdict';
import {useAlertCheck} from 'hooks/alerts/useAlertCheck';
import {useAlertSettings} from 'hooks/alerts/useAlertSettings';
import {useConditions} from 'hooks/useConditions';
import {useIsForeground} from 'hooks/useIsForeground';
import {useStore} from 'hooks/useStore';
import {CHECK_STATE_STORE} from 'storage/checkState';
import {MINUTE_MS} from 'utils/duration';

/** Runs the alert check while the app is open, which is when the operating system does not. */
export function useForegroundChecks(): void {
  const startCheck = useAlertCheck();
  const isForeground = useIsForeground();
  const {location, conditions} = useConditions();
  const {savedSettings, effectiveSettings} = useAlertSettings();
  const {cadence} = useStore(CHECK_STATE_STORE).value;
  const intervalMinutes = computeIntervalMinutes(cadence, effectiveSettings.stormMode, conditions.time);
  const {verdict} = conditions.visibility;
  const onsetAt = conditions.substorm.phase === 'Onset' ? conditions.substorm.lastOnsetAt : null;

  // A new location or setting can make an alert due, or a scheduled heads-up wrong.
  useEffect(() => {
    if (isForeground) {
      startCheck('foreground');
    }
  }, [startCheck, isForeground, location, savedSettings, effectiveSettings.isPro]);

  useEffect(() => {
    if (isForeground) {
      const timer = setInterval(() => startCheck('foreground'), intervalMinutes * MINUTE_MS);
      return () => clearInterval(timer);
    }
  }, [startCheck, isForeground, intervalMinutes]);

  // The first known verdict is left to the check that started with the app.
  const previousVerdict = useRef(verdict);
  useEffect(() => {
    if (previousVerdict.current !== null && getVerdictRank(verdict) > getVerdictRank(previousVerdict.current)) {
      startCheck('foreground');
    }
    previousVerdict.current = verdict;
  }, [startCheck, verdict]);

  useEffect(() => {
    if (onsetAt !== null) {
      startCheck('onset');
    }
  }, [startCheck, onsetAt]);
}
