import {type ReactNode, useMemo} from 'react';

import {ExplanationButton} from 'components/content/ExplanationButton';
import {Skeleton} from 'components/content/Skeleton';
import {Column, Row} from 'components/core';
import {VerdictAdvice} from 'components/now/VerdictAdvice';
import {BodyText, VerdictText} from 'components/text';
import {NOW_EXPLANATIONS} from 'content/now/explanations';
import {describeVerdictBasis} from 'content/now/verdict';
import type {Verdict} from 'domain/verdict';
import {computeLastKnownConditions, hasFreshVerdictData} from 'domain/verdictAge';
import type {FeedStatus} from 'hooks/feeds/useFeedStatus';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {type ColorToken, VERDICT_COLORS} from 'theme/colors';
import {GAP} from 'theme/layout';

const SKELETON = (
  <Column gap={GAP} paddingVertical={8}>
    <Skeleton height={44} width={170} color="surface.raised" />
    <Skeleton height={18} width="80%" color="surface.raised" />
  </Column>
);

interface VerdictSummaryProps {
  status: FeedStatus;
}

function getVerdictColor(verdict: Verdict | null, isStale: boolean): ColorToken {
  if (verdict === null || isStale) {
    return 'text.stale';
  }
  return verdict === 'None' ? 'text' : VERDICT_COLORS[verdict];
}

/** The current verdict. Offline or with stale data, it is the last known verdict, in gray and with its time. */
export function VerdictSummary({status}: VerdictSummaryProps): ReactNode {
  const {location, conditions, feedData} = useConditions();
  const {timeZone} = location;
  const {formatRecentTime} = useFormatter();
  const isStale = conditions.visibility.isDark && (status.isOffline || !hasFreshVerdictData(conditions));
  const lastConditions = useMemo(
    () => (isStale ? computeLastKnownConditions(feedData, conditions, timeZone) : null),
    [isStale, feedData, conditions, timeZone],
  );
  const displayedConditions = lastConditions ?? conditions;
  const {verdict} = displayedConditions.visibility;
  const hasCachedKp = feedData.minuteKp !== undefined || feedData.kp !== undefined;
  const isUpdating = status.state === 'loading' || status.isFetchingWithoutFailure;
  if (verdict === null && !hasCachedKp && isUpdating) {
    return SKELETON;
  }

  const updateSuffix = isUpdating ? ' Updating…' : '';
  return (
    <Column>
      <Row justify="space-between" align="flex-end" wrap>
        <VerdictText role="heading" color={getVerdictColor(verdict, isStale)}>
          {verdict ?? 'Unknown'}
        </VerdictText>
        <ExplanationButton
          explanation={NOW_EXPLANATIONS.verdict}
          caption={lastConditions ? '' : describeVerdictBasis(conditions)}
        />
      </Row>
      {lastConditions && (
        <BodyText weight="bold">{`As of ${formatRecentTime(lastConditions.time)}.${updateSuffix}`}</BodyText>
      )}
      {verdict === null && isUpdating ? (
        <BodyText>Updating…</BodyText>
      ) : (
        <VerdictAdvice conditions={displayedConditions} timeZone={timeZone} isStale={isStale} />
      )}
    </Column>
  );
}
