import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {ExplanationButton} from 'components/content/ExplanationButton';
import {Skeleton} from 'components/content/Skeleton';
import {Column, Icon, Row, TouchTarget} from 'components/core';
import {BodyText, VerdictText} from 'components/text';
import {composeAdvice} from 'content/advice';
import {formatAge, formatKp} from 'content/format';
import {NOW_EXPLANATIONS} from 'content/now/explanations';
import {computeConditions, type Conditions} from 'domain/conditions';
import {isVerdictAtLeast, type Verdict} from 'domain/verdict';
import type {FeedStatus} from 'hooks/feeds/useFeedStatus';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import type {RootNavigation} from 'routes';
import {type ColorToken, VERDICT_COLORS} from 'theme/colors';
import {GAP} from 'theme/layout';

interface VerdictSummaryProps {
  status: FeedStatus;
}

function getVerdictColor(verdict: Verdict | null, isOffline: boolean): ColorToken {
  if (verdict === null || isOffline) {
    return 'text.stale';
  }
  return verdict === 'None' ? 'text' : VERDICT_COLORS[verdict];
}

/** The Kp behind the verdict and the age of its data. */
function describeBasis({liveKp, grid, time}: Conditions): string {
  if (liveKp) {
    return `Live Kp ${formatKp(liveKp.value)} · ${formatAge(liveKp.updatedAt, time)}`;
  }
  return grid ? formatAge(grid.observedAt, time) : '';
}

export function VerdictSummary({status}: VerdictSummaryProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const {location, conditions, feedData} = useConditions();
  const formatter = useFormatter(location.timeZone);
  const {verdict, isDark} = conditions.visibility;

  function handleAdvicePress(): void {
    navigation.navigate('tabs', {screen: 'map', params: {view: 'compass'}});
  }

  function describeLastVerdict(lastUpdatedAt: number): string {
    const last = computeConditions(feedData, conditions.observer, lastUpdatedAt).visibility;
    return last.isDark && last.verdict
      ? ` Last known: ${last.verdict}, ${formatter.formatRecentTime(lastUpdatedAt)}.`
      : '';
  }

  if (verdict === null && (status.state === 'loading' || status.isFetchingWithoutFailure)) {
    return (
      <Column gap={GAP} paddingVertical={8}>
        <Skeleton height={44} width={170} color="surface.raised" />
        <Skeleton height={18} width="80%" color="surface.raised" />
      </Column>
    );
  }

  const lastVerdict =
    verdict === null && status.lastUpdatedAt !== null ? describeLastVerdict(status.lastUpdatedAt) : '';
  const advice = <BodyText>{composeAdvice(conditions, location.timeZone, formatter) + lastVerdict}</BodyText>;
  return (
    <Column>
      <Row justify="space-between" align="flex-end" wrap>
        <VerdictText role="heading" color={getVerdictColor(verdict, status.isOffline && isDark)}>
          {verdict ?? 'Unknown'}
        </VerdictText>
        <ExplanationButton explanation={NOW_EXPLANATIONS.verdict} caption={describeBasis(conditions)} />
      </Row>
      {isVerdictAtLeast(verdict, 'Possible') ? (
        <TouchTarget
          accessibilityHint="Opens the compass"
          onPress={handleAdvicePress}
          style={{marginVertical: -10, paddingVertical: 10}}>
          <Row justify="space-between" gap={GAP}>
            {advice}
            <Icon name="compass-outline" size={22} color="text.muted" />
          </Row>
        </TouchTarget>
      ) : (
        advice
      )}
    </Column>
  );
}
