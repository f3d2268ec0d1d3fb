import type {ReactNode} from 'react';
import {Platform} from 'react-native';

import {PaywallMessage} from 'components/paywall/PaywallMessage';
import {getAppStore} from 'content/paywall';
import {useFormatter} from 'hooks/useFormatter';
import {useOpenUrl} from 'hooks/useOpenUrl';
import {useStore} from 'hooks/useStore';
import {ENTITLEMENT_STORE} from 'storage/entitlement';

export function ActiveSubscription(): ReactNode {
  const openUrl = useOpenUrl();
  const {formatDate} = useFormatter();
  const {expiresAt} = useStore(ENTITLEMENT_STORE).value;
  const periodText =
    expiresAt === null ? '' : ` Your current period runs until ${formatDate(expiresAt, 'd\u00a0MMMM\u00a0yyyy')}.`;

  function handleManage(): void {
    openUrl(getAppStore(Platform.OS).subscriptionsUrl);
  }

  return (
    <PaywallMessage
      icon="checkmark-circle"
      color="accent"
      title="Pro is active"
      message={`Thank you for keeping the app free of ads.${periodText}`}
      action={{label: 'Manage subscription', variant: 'secondary', onPress: handleManage}}
    />
  );
}
