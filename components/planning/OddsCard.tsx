import {type ReactNode, useMemo} from 'react';

import {Card} from 'components/content/Card';
import {ExplanationButton} from 'components/content/ExplanationButton';
import {Column, Row} from 'components/core';
import {BodyText, HeadingText, SecondaryText} from 'components/text';
import {formatPercent, formatThresholdKp} from 'content/format';
import {SAMPLE_ARCHIVE_NOTICE} from 'content/history';
import {composeOddsTitle, describeOddsBasis, ODDS_CAVEAT, ODDS_EXPLANATION} from 'content/planning';
import type {NamedLocation} from 'domain/location';
import {getObserver} from 'domain/observer';
import {computeStayOdds, type LevelOdds} from 'domain/planning/odds';
import type {StayNight} from 'domain/planning/stay';
import type {Verdict} from 'domain/verdict';
import {useKpArchive} from 'hooks/history/useKpArchive';
import {VERDICT_COLORS} from 'theme/colors';
import {GAP} from 'theme/layout';

const BAR_HEIGHT = 8;

interface OddsRowProps {
  verdict: Verdict;
  odds: LevelOdds | null;
  yearCount: number;
}

interface OddsCardProps {
  location: NamedLocation;
  nights: StayNight[];
}

function OddsRow({verdict, odds, yearCount}: OddsRowProps): ReactNode {
  const color = odds ? VERDICT_COLORS[verdict] : 'text.muted';
  const percent = odds && yearCount > 0 ? (100 * odds.reachedYearCount) / yearCount : null;
  const threshold = odds ? `from Kp ${formatThresholdKp(odds.thresholdKp)}` : 'not at any Kp here';
  const share = percent === null ? '' : `, ${formatPercent(percent)} of years`;
  return (
    <Column accessible aria-label={`${verdict} ${threshold}${share}`} gap={5}>
      <Row align="baseline" gap={GAP}>
        <Row flex={1} align="baseline" wrap style={{columnGap: 6}}>
          <BodyText weight="bold" color={color}>
            {verdict}
          </BodyText>
          <SecondaryText>{threshold}</SecondaryText>
        </Row>
        <HeadingText weight="black">{formatPercent(percent)}</HeadingText>
      </Row>
      <Column background="divider" radius={BAR_HEIGHT / 2} style={{overflow: 'hidden'}}>
        <Column background={color} radius={BAR_HEIGHT / 2} style={{width: `${percent ?? 0}%`, height: BAR_HEIGHT}} />
      </Column>
    </Column>
  );
}

export function OddsCard({location, nights}: OddsCardProps): ReactNode {
  const {archive} = useKpArchive();
  const odds = useMemo(() => computeStayOdds(archive, getObserver(location), nights), [archive, location, nights]);
  return (
    <Card
      title={composeOddsTitle(odds)}
      accessory={<ExplanationButton explanation={ODDS_EXPLANATION} style={{marginVertical: -11}} />}>
      <OddsRow verdict="Visible" odds={odds.visible} yearCount={odds.yearCount} />
      <OddsRow verdict="Overhead" odds={odds.overhead} yearCount={odds.yearCount} />
      <SecondaryText>{`${describeOddsBasis(odds, nights.length)} ${ODDS_CAVEAT}`}</SecondaryText>
      {archive.isSample && <SecondaryText color="warning">{SAMPLE_ARCHIVE_NOTICE}</SecondaryText>}
    </Card>
  );
}
