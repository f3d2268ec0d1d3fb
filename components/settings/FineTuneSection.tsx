import type {ReactNode} from 'react';

import {Badge} from 'components/content/Badge';
import {LinkRow} from 'components/content/LinkRow';
import {ListSection} from 'components/content/ListSection';
import {SwitchField} from 'components/form/SwitchField';
import {QuietHoursFields} from 'components/settings/QuietHoursFields';
import {ThresholdFields} from 'components/settings/ThresholdFields';
import {describeAutomaticThreshold, QUIET_HOURS_TEXT, STORM_MODE_TEXT} from 'content/alerts/settings';
import {useConditions} from 'hooks/useConditions';
import {useIsPro} from 'hooks/useIsPro';
import type {SettingsControl} from 'hooks/useSettingsForm';
import {useStore} from 'hooks/useStore';
import {ENTITLEMENT_STORE} from 'storage/entitlement';

const SECTION_TITLE = 'Fine-tune';
const EXPIRY_NOTE = 'Pro has ended, so these are off. Your choices are kept and return when you renew.';

interface FineTuneSectionProps {
  control: SettingsControl;
}

/** The Pro settings. For a free user, each row leads to Paywall. */
export function FineTuneSection({control}: FineTuneSectionProps): ReactNode {
  const isPro = useIsPro();
  const {expiresAt} = useStore(ENTITLEMENT_STORE).value;
  const {visibleKp} = useConditions().conditions.observer;

  if (isPro) {
    return (
      <ListSection title={SECTION_TITLE}>
        <ThresholdFields control={control} visibleKp={visibleKp} />
        <SwitchField control={control} name="stormMode" {...STORM_MODE_TEXT} />
        <QuietHoursFields control={control} />
      </ListSection>
    );
  }
  const thresholdText = {title: 'Threshold', subtitle: describeAutomaticThreshold(visibleKp)};
  return (
    <ListSection title={SECTION_TITLE} footer={expiresAt === null ? undefined : EXPIRY_NOTE}>
      {[thresholdText, STORM_MODE_TEXT, QUIET_HOURS_TEXT].map(text => (
        <LinkRow key={text.title} screen="paywall" {...text} accessory={<Badge label="Pro" color="pro" />} />
      ))}
    </ListSection>
  );
}
