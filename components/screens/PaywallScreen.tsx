import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FullBleedScroll} from 'components/content/FullBleedScroll';
import {RoundButton} from 'components/content/RoundButton';
import {ToastOutlet} from 'components/content/ToastOutlet';
import {Column} from 'components/core';
import {ActiveSubscription} from 'components/paywall/ActiveSubscription';
import {PaywallFooter} from 'components/paywall/PaywallFooter';
import {ProBenefits} from 'components/paywall/ProBenefits';
import {PurchaseSection} from 'components/paywall/PurchaseSection';
import {Sky} from 'components/sky/Sky';
import {DisplayText} from 'components/text';
import {usePurchase} from 'hooks/paywall/usePurchase';
import {useCloseScreen} from 'hooks/useCloseScreen';
import {useIsPro} from 'hooks/useIsPro';
import {useShowToast} from 'hooks/useToast';
import {MIN_TOUCH_SIZE, SCREEN_MARGIN} from 'theme/layout';

const SKY_HEIGHT_FRACTION = 0.2;
/** The title starts this far above the lower edge of the sky, in front of the ridges. */
const TITLE_OVERLAP = 50;

export function PaywallScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const skyHeight = insets.top + Math.round(SKY_HEIGHT_FRACTION * useWindowDimensions().height);
  const isPro = useIsPro();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();

  function handleUnlock(): void {
    closeScreen();
    showToast({kind: 'success', message: 'Pro is unlocked. Clear skies!'});
  }

  const purchase = usePurchase(handleUnlock);
  return (
    <Column flex={1}>
      <FullBleedScroll alwaysBounceVertical={false}>
        <Sky
          height={skyHeight}
          verdict="Visible"
          style={{marginHorizontal: -SCREEN_MARGIN, marginBottom: -TITLE_OVERLAP}}
        />
        <DisplayText role="heading">Aurora Alert Pro</DisplayText>
        <ProBenefits />
        {isPro ? <ActiveSubscription /> : <PurchaseSection purchase={purchase} />}
        <PaywallFooter />
      </FullBleedScroll>
      <Column
        background="background"
        radius={MIN_TOUCH_SIZE / 2}
        style={{
          position: 'absolute',
          top: insets.top + 8,
          right: SCREEN_MARGIN,
        }}>
        <RoundButton isFilled icon="close" label="Close" onPress={closeScreen} />
      </Column>
      <ToastOutlet />
    </Column>
  );
}
