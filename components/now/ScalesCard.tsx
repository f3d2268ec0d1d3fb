import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import {Badge} from 'components/content/Badge';
import {Column, Row} from 'components/core';
import {ReadingCard} from 'components/now/ReadingCard';
import {CaptionText, SecondaryText} from 'components/text';
import {formatNumber} from 'content/format';
import {NOW_EXPLANATIONS} from 'content/now/explanations';
import {STORM_LEVEL_NAMES} from 'content/stormLevels';
import {useConditions} from 'hooks/useConditions';
import {STORM_LEVEL_COLORS} from 'theme/colors';

const SCALES = [
  {key: 'gScale', letter: 'G', name: 'Storm'},
  {key: 'sScale', letter: 'S', name: 'Radiation'},
  {key: 'rScale', letter: 'R', name: 'Blackout'},
] as const;

interface ScalesCardProps {
  isOffline: boolean;
}

export function ScalesCard({isOffline}: ScalesCardProps): ReactNode {
  const {scales} = useConditions().conditions;
  const {fontScale} = useWindowDimensions();
  const isStale = isOffline || scales === null || scales.isStale;
  const entries = SCALES.map(scale => {
    const level = scales?.value[scale.key] ?? null;
    return {...scale, level, levelName: level === null ? 'No data' : STORM_LEVEL_NAMES[level]};
  });
  return (
    <ReadingCard
      label="Storm scales"
      summary={entries.map(({name, levelName}) => `${name}: ${levelName}`).join('. ')}
      explanation={NOW_EXPLANATIONS.scales}
      reading={scales}
      isStale={isStale}
      section="kp">
      <Row wrap gap={4} style={{marginTop: 6}}>
        {entries.map(({letter, name, level, levelName}) => (
          <Row key={letter} wrap gap={6} style={{flexGrow: 1, flexBasis: 72 * fontScale}}>
            <Badge
              label={letter + formatNumber(level)}
              color={isStale || level === null ? 'text.stale' : STORM_LEVEL_COLORS[level]}
            />
            <Column style={{minWidth: 52}}>
              <CaptionText color="text.stale">{name}</CaptionText>
              <SecondaryText color={isStale ? 'text.stale' : 'text'}>{levelName}</SecondaryText>
            </Column>
          </Row>
        ))}
      </Row>
    </ReadingCard>
  );
}
