import type {ReactNode} from 'react';
import {Platform} from 'react-native';

import {LinkRow} from 'components/content/LinkRow';
import {ListSection} from 'components/content/ListSection';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import type {SegmentOption} from 'components/form/SegmentedControl';
import {SwitchField} from 'components/form/SwitchField';
import {AlertStatusCard} from 'components/settings/AlertStatusCard';
import {ChoiceField} from 'components/settings/ChoiceField';
import {FineTuneSection} from 'components/settings/FineTuneSection';
import {RecentAlertsSection} from 'components/settings/RecentAlertsSection';
import {ALERT_LEVEL_NAMES} from 'content/alerts/notifications';
import {describeAlertLimits} from 'content/alerts/settings';
import {describeBackgroundLimits} from 'content/alerts/status';
import type {DisplaySettings} from 'content/format';
import {useIsPro} from 'hooks/useIsPro';
import {useSettingsForm} from 'hooks/useSettingsForm';
import {SCREEN_MARGIN} from 'theme/layout';

const UNIT_OPTIONS: SegmentOption<DisplaySettings['units']>[] = [
  {value: 'metric', label: 'Kilometers'},
  {value: 'imperial', label: 'Miles'},
];
const TIME_FORMAT_OPTIONS: SegmentOption<DisplaySettings['timeFormat']>[] = [
  {value: '24h', label: '24-hour'},
  {value: '12h', label: '12-hour'},
];

export function SettingsScreen(): ReactNode {
  const control = useSettingsForm();
  const isPro = useIsPro();
  return (
    <Screen title="Alerts & Settings">
      <ScrollContent contentContainerStyle={{gap: SCREEN_MARGIN}}>
        <AlertStatusCard />
        <ListSection title="Tell me when" footer={describeAlertLimits(isPro)}>
          <SwitchField
            control={control}
            name="visibleNow"
            title={ALERT_LEVEL_NAMES.VISIBLE}
            subtitle="You can see it with your own eyes"
          />
          <SwitchField control={control} name="goNow" title={ALERT_LEVEL_NAMES.GO} subtitle="It is overhead" />
          <SwitchField
            control={control}
            name="daytime"
            title={ALERT_LEVEL_NAMES.DAYTIME}
            subtitle="Tonight looks exceptional"
          />
        </ListSection>
        <FineTuneSection control={control} />
        <RecentAlertsSection />
        <ListSection title="Keeping watch" footer={describeBackgroundLimits(Platform.OS)}>
          <LinkRow screen="locations" title="Locations" subtitle="Choose the one that alerts watch" />
          <LinkRow screen="checkHistory" title="Check history" subtitle="When your phone really checked" />
          <LinkRow screen="nightWatch" title="Night Watch" subtitle="Stays awake and checks every minute" />
        </ListSection>
        <ListSection title="Units">
          <ChoiceField control={control} name="units" title="Distance and speed" options={UNIT_OPTIONS} />
          <ChoiceField control={control} name="timeFormat" title="Time" options={TIME_FORMAT_OPTIONS} />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
