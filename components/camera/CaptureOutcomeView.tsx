import {type ReactNode, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {UnsavedPhotoSheet} from 'components/camera/UnsavedPhotoSheet';
import {RoundButton} from 'components/content/RoundButton';
import {TextButton} from 'components/content/TextButton';
import {Column, Icon, Row} from 'components/core';
import {BodyText, SecondaryText} from 'components/text';
import {CAPTURE_PROBLEMS, type CaptureProblem} from 'content/camera/capture';
import type {CaptureHandle} from 'hooks/camera/useCapture';
import {useOpenSettingsAction} from 'hooks/useOpenSettingsAction';
import {CARD_PADDING, CARD_RADIUS, GAP} from 'theme/layout';

interface ProblemCardProps {
  problem: CaptureProblem;
  onDismiss: () => void;
}

interface CaptureOutcomeViewProps {
  capture: CaptureHandle;
}

/** Stays until it is dismissed, because the user may be away from the phone when a capture ends. */
function ProblemCard({problem, onDismiss}: ProblemCardProps): ReactNode {
  const openSettingsAction = useOpenSettingsAction();
  const {title, message} = CAPTURE_PROBLEMS[problem];
  const hasAction = problem === 'galleryDenied';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <Row background="surface.raised" radius={CARD_RADIUS} align="flex-start" style={{paddingLeft: CARD_PADDING}}>
      <Column flex={1} align="flex-start" style={{paddingTop: GAP, paddingBottom: hasAction ? 0 : GAP}}>
        <Row gap={6} style={{marginBottom: 2}}>
          <Icon name="warning-outline" size={18} color="warning" />
          <BodyText weight="bold" isCompact>
            {title}
          </BodyText>
        </Row>
        <SecondaryText isCompact>{message}</SecondaryText>
        {hasAction && <TextButton {...openSettingsAction} />}
      </Column>
      <RoundButton icon="close" label="Dismiss" color="text.muted" onPress={onDismiss} />
    </Row>
  );
}

/** Says what went wrong in the last capture. Renders nothing after a complete save or a cancellation. */
export function CaptureOutcomeView({capture}: CaptureOutcomeViewProps): ReactNode {
  const {outcome} = capture;
  if (outcome === null || outcome.status === 'saved' || outcome.status === 'cancelled') {
    return null;
  }
  if (outcome.status === 'unsaved') {
    return <UnsavedPhotoSheet photo={outcome.photo} onSave={capture.savePhoto} onDiscard={capture.discardPhoto} />;
  }
  return <ProblemCard problem={outcome.status} onDismiss={capture.dismissOutcome} />;
}
