import {type ReactNode, useMemo} from 'react';

import {Card} from 'components/content/Card';
import {ExplanationButton} from 'components/content/ExplanationButton';
import {Column, Icon, Row} from 'components/core';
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
import {CONTROL_RADIUS, GAP} from 'theme/layout';

const BAR_HEIGHT = 8;

interface OddsRowProps {
  label: string;
  verdict: Verdict;
  odds: LevelOdds | null;
  yearCount: number;
}

interface OddsCardProps {
  location: NamedLocation;
  nights: StayNight[];
}

function OddsRow({label, verdict, odds, yearCount}: OddsRowProps): ReactNode {
  const color = odds ? VERDICT_COLORS[verdict] : 'text.muted';
  const percent = odds && yearCount > 0 ? (100 * odds.reachedYearCount) / yearCount : null;
  const threshold = odds ? `from Kp ${formatThresholdKp(odds.thresholdKp)}` : 'not at any Kp here';
  const share = percent === null ? '' : `, ${formatPercent(percent)} of years`;
  return (
    <Column accessible aria-label={`${label}, ${threshold}${share}`} gap={5}>
      <Row gap={GAP}>
        <Column flex={1}>
          <BodyText weight="bold" color={color}>
            {label}
          </BodyText>
          <SecondaryText>{threshold}</SecondaryText>
        </Column>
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
      {odds.visible && (
        <Row gap={10} background="surface.raised" radius={CONTROL_RADIUS} padding={GAP}>
          <Icon name="cloudy-outline" color="warning" />
          <SecondaryText color="text">{ODDS_CAVEAT}</SecondaryText>
        </Row>
      )}
      <OddsRow label="Strong enough to see" verdict="Visible" odds={odds.visible} yearCount={odds.yearCount} />
      <OddsRow label="Strong enough for overhead" verdict="Overhead" odds={odds.overhead} yearCount={odds.yearCount} />
      <SecondaryText>{describeOddsBasis(odds, nights.length)}</SecondaryText>
      {archive.isSample && <SecondaryText color="warning">{SAMPLE_ARCHIVE_NOTICE}</SecondaryText>}
    </Card>
  );
}
