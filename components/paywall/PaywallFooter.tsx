import type {ReactNode} from 'react';
import {Platform} from 'react-native';

import {PrivacyTerms} from 'components/about/PrivacyTerms';
import {Sheet} from 'components/content/Sheet';
import {TextButton} from 'components/content/TextButton';
import {Column, Row} from 'components/core';
import {CaptionText} from 'components/text';
import {describeBackgroundLimits} from 'content/alerts/status';
import {getAppStore} from 'content/paywall';
import {useDisclosure} from 'hooks/useDisclosure';
import {useOpenUrl} from 'hooks/useOpenUrl';

export function PaywallFooter(): ReactNode {
  const openUrl = useOpenUrl();
  const [isPrivacyOpen, openPrivacy, closePrivacy] = useDisclosure();

  function handleTermsPress(): void {
    openUrl(getAppStore(Platform.OS).termsUrl);
  }

  return (
    <Column justify="flex-end" style={{flexGrow: 1}}>
      <CaptionText align="center">{describeBackgroundLimits(Platform.OS)}</CaptionText>
      <Row justify="center" gap={28}>
        <TextButton label="Terms of use" onPress={handleTermsPress} />
        <TextButton label="Privacy" onPress={openPrivacy} />
      </Row>
      {isPrivacyOpen && (
        <Sheet title="Privacy" onClose={closePrivacy}>
          <PrivacyTerms />
        </Sheet>
      )}
    </Column>
  );
}
