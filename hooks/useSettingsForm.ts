import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useEffectEvent, useMemo} from 'react';
import {type Control, useForm} from 'react-hook-form';
import {z} from 'zod';

import {useAlertSettings} from 'hooks/alerts/useAlertSettings';
import {useDisplaySettings} from 'hooks/useDisplaySettings';
import {useStore} from 'hooks/useStore';
import {alertSettingsSchema} from 'storage/alertSettings';
import {PREFERENCES_STORE} from 'storage/preferences';

const QUIET_PERIOD_FIELDS = {quietStart: true, quietEnd: true} as const;

const settingsFormSchema = z.object({
  ...alertSettingsSchema.omit(QUIET_PERIOD_FIELDS).required().shape,
  // One field, because the two times are validated and saved together.
  quietPeriod: alertSettingsSchema
    .pick(QUIET_PERIOD_FIELDS)
    .required()
    .refine(({quietStart, quietEnd}) => quietStart !== quietEnd, 'Not saved. Choose two different times.'),
  units: z.enum(['metric', 'imperial']),
  timeFormat: z.enum(['24h', '12h']),
});

export type SettingsFormValues = z.infer<typeof settingsFormSchema>;
export type SettingsControl = Control<SettingsFormValues>;

/** Saves each valid field when it changes. After a failed write, the form returns to the stored values. */
export function useSettingsForm(): SettingsControl {
  const {savedSettings, updateSettings} = useAlertSettings();
  const updatePreferences = useStore(PREFERENCES_STORE).updateValue;
  const displaySettings = useDisplaySettings();
  const storedValues = useMemo(() => {
    const {quietStart, quietEnd, ...otherSettings} = savedSettings;
    return {...otherSettings, ...displaySettings, quietPeriod: {quietStart, quietEnd}};
  }, [savedSettings, displaySettings]);
  const {control, subscribe, trigger, getValues, reset} = useForm<SettingsFormValues>({
    resolver: zodResolver(settingsFormSchema),
    values: storedValues,
  });

  function saveField(name: keyof SettingsFormValues, values: SettingsFormValues): Promise<boolean> {
    if (name === 'units' || name === 'timeFormat') {
      return updatePreferences(preferences => ({...preferences, [name]: values[name]}));
    }
    return updateSettings(name === 'quietPeriod' ? values.quietPeriod : {[name]: values[name]});
  }

  const handleFieldChange = useEffectEvent(async (name: keyof SettingsFormValues) => {
    const values = getValues();
    if ((await trigger(name)) && !(await saveField(name, values))) {
      reset(storedValues);
    }
  });

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({name, type}) => {
          if (type === 'change') {
            void handleFieldChange(name as keyof SettingsFormValues);
          }
        },
      }),
    [subscribe],
  );
  return control;
}
