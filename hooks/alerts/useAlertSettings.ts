import {type AlertSettings, deriveEffectiveSettings, type EffectiveAlertSettings} from 'domain/alerts/settings';
import {useNow} from 'hooks/useNow';
import {useStore} from 'hooks/useStore';
import {ALERT_SETTINGS_STORE} from 'storage/alertSettings';
import {ENTITLEMENT_STORE} from 'storage/entitlement';

interface AlertSettingsHandle {
  savedSettings: AlertSettings;
  effectiveSettings: EffectiveAlertSettings;
  /** Resolves to false, and tells the user, when the write fails. */
  updateSettings: (changes: Partial<AlertSettings>) => Promise<boolean>;
}

export function useAlertSettings(): AlertSettingsHandle {
  const {value: savedSettings, updateValue} = useStore(ALERT_SETTINGS_STORE);
  const entitlement = useStore(ENTITLEMENT_STORE).value;
  return {
    savedSettings,
    effectiveSettings: deriveEffectiveSettings(savedSettings, entitlement, useNow()),
    updateSettings: changes => updateValue(settings => ({...settings, ...changes})),
  };
}
