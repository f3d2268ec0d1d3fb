import {useCallback, useEffect, useRef} from 'react';

import {computeIntervalMinutes} from 'domain/alerts/cadence';
import type {CheckTrigger} from 'domain/alerts/event';
import {useAlertCheck} from 'hooks/alerts/useAlertCheck';
import {useAlertSettings} from 'hooks/alerts/useAlertSettings';
import {useIsAlertDue} from 'hooks/alerts/useIsAlertDue';
import {useConditions} from 'hooks/useConditions';
import {useStore} from 'hooks/useStore';
import {CHECK_STATE_STORE} from 'storage/checkState';
import {MINUTE_MS} from 'utils/duration';

/** Runs the alert check while the app is open, which is when the operating system does not. */
export function useForegroundChecks(isEnabled: boolean): void {
  const runCheck = useAlertCheck();
  const isAlertDue = useIsAlertDue();
  const {location, conditions} = useConditions();
  const {savedSettings, effectiveSettings} = useAlertSettings();
  const {cadence} = useStore(CHECK_STATE_STORE).value;
  const intervalMinutes = computeIntervalMinutes(cadence, effectiveSettings.stormMode, conditions.time);
  const onsetAt = conditions.substorm.phase === 'Onset' ? conditions.substorm.lastOnsetAt : null;

  const runningCheckCount = useRef(0);
  const startCheck = useCallback(
    (trigger: CheckTrigger) => {
      if (isEnabled) {
        runningCheckCount.current++;
        void runCheck(trigger).finally(() => runningCheckCount.current--);
      }
    },
    [runCheck, isEnabled],
  );

  // A new location or setting can make a scheduled heads-up wrong.
  useEffect(() => startCheck('foreground'), [startCheck, location, savedSettings, effectiveSettings.isPro]);

  useEffect(() => {
    const timer = setInterval(() => startCheck('foreground'), intervalMinutes * MINUTE_MS);
    return () => clearInterval(timer);
  }, [startCheck, intervalMinutes]);

  useEffect(() => {
    if (onsetAt !== null) {
      startCheck('onset');
    }
  }, [startCheck, onsetAt]);

  useEffect(() => {
    if (isAlertDue && runningCheckCount.current === 0) {
      startCheck('foreground');
    }
  }, [startCheck, isAlertDue]);
}
