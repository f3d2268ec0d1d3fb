import type {ReactNode} from 'react';

import {Skeleton} from 'components/content/Skeleton';
import {Column} from 'components/core';
import {BodyText, TitleText} from 'components/text';
import {describeTarget, describeTurn} from 'content/compass';
import type {LookTarget} from 'domain/compass/lookTarget';
import type {Verdict} from 'domain/verdict';
import type {HeadingStore} from 'hooks/compass/useHeadingStore';
import {useTurnGuidance} from 'hooks/compass/useTurnGuidance';

interface CompassHeadlineProps {
  headingStore: HeadingStore;
  target: LookTarget;
  verdict: Verdict | null;
  isLoading: boolean;
}

/** Leads with the turn when there is aurora to face, and otherwise with the reason that there is none. */
export function CompassHeadline({headingStore, target, verdict, isLoading}: CompassHeadlineProps): ReactNode {
  const {turn, isAligned} = useTurnGuidance(headingStore, target.kind === 'tooFar' ? null : target.bearing);
  if (isLoading) {
    return (
      <Column accessible role="progressbar" aria-label="Loading" align="center" gap={10}>
        <Skeleton height={30} width={180} color="surface.raised" />
        <Skeleton height={18} width={240} color="surface.raised" />
      </Column>
    );
  }

  const {title, detail} = describeTarget(target, verdict);
  const turnText = turn === null ? null : describeTurn(turn, isAligned);
  const isTurnLeading = turnText !== null && target.kind === 'aurora';
  return (
    <Column gap={2}>
      <TitleText role="heading" align="center" color={isTurnLeading && isAligned ? 'accent' : 'text'}>
        {isTurnLeading ? turnText : title}
      </TitleText>
      <BodyText color="text.muted" align="center">
        {detail}
      </BodyText>
      {turnText !== null && !isTurnLeading && (
        <BodyText weight="bold" align="center">
          {turnText}
        </BodyText>
      )}
    </Column>
  );
}
