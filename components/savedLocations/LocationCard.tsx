import {type ReactNode, useMemo} from 'react';

import {Card} from 'components/content/Card';
import {VisibilityBadge} from 'components/content/VisibilityBadge';
import {Column, Row} from 'components/core';
import {RadioIndicator} from 'components/form/RadioIndicator';
import {RadioOption} from 'components/form/RadioOption';
import {LocationSummary} from 'components/savedLocations/LocationSummary';
import {SecondaryText} from 'components/text';
import {formatPercent} from 'content/format';
import {describeCloud} from 'content/sky';
import {computeLiveVisibility} from 'domain/conditions';
import type {SavedLocation} from 'domain/location';
import {getObserver} from 'domain/observer';
import {hasFreshVerdictData} from 'domain/verdictAge';
import {useCachedCloud} from 'hooks/feeds/useCachedCloud';
import {useConditions} from 'hooks/useConditions';
import {useHasLargeText} from 'hooks/useHasLargeText';
import {PALETTE} from 'theme/colors';
import {GAP} from 'theme/layout';

const METER_WIDTH = 44;
const METER_HEIGHT = 6;

interface CloudMeterProps {
  cloudTotal: number | null;
  isStale: boolean;
}

interface LocationCardProps {
  location: SavedLocation;
  isSelected: boolean;
  isOffline: boolean;
  onSelect: (location: SavedLocation) => unknown;
}

function CloudMeter({cloudTotal, isStale}: CloudMeterProps): ReactNode {
  const interpretation = cloudTotal === null ? '' : ` · ${describeCloud(cloudTotal)}`;
  return (
    <Row gap={8}>
      <Column background="divider" radius={METER_HEIGHT} style={{width: METER_WIDTH, overflow: 'hidden'}}>
        <Column
          background={isStale ? 'text.stale' : 'cloud'}
          style={{height: METER_HEIGHT, width: `${cloudTotal ?? 0}%`}}
        />
      </Column>
      <SecondaryText
        color={isStale ? 'text.stale' : 'text'}>{`Cloud ${formatPercent(cloudTotal)}${interpretation}`}</SecondaryText>
    </Row>
  );
}

/** A selectable location with its current verdict and cloud cover. */
export function LocationCard({location, isSelected, isOffline, onSelect}: LocationCardProps): ReactNode {
  const {conditions} = useConditions();
  const visibility = useMemo(() => computeLiveVisibility(conditions, getObserver(location)), [conditions, location]);
  const cloud = useCachedCloud(location, conditions.time);
  const hasLargeText = useHasLargeText();
  const badge = <VisibilityBadge visibility={visibility} isStale={isOffline || !hasFreshVerdictData(conditions)} />;

  return (
    <RadioOption value={location} isSelected={isSelected} onSelect={onSelect}>
      <Card padding={14} style={{borderWidth: 1, borderColor: isSelected ? PALETTE.accent : PALETTE.surface}}>
        <Row gap={GAP} align="flex-start">
          <RadioIndicator isSelected={isSelected} size={22} />
          <Column flex={1} gap={8}>
            <Row gap={8} align="flex-start">
              <LocationSummary location={location} />
              {!hasLargeText && badge}
            </Row>
            {hasLargeText && <Row>{badge}</Row>}
            <CloudMeter
              cloudTotal={cloud?.value.cloudTotal ?? null}
              isStale={isOffline || cloud === null || cloud.isStale}
            />
            {isSelected && (
              <SecondaryText color="accent" weight="bold">
                Alerts watch this location
              </SecondaryText>
            )}
          </Column>
        </Row>
      </Card>
    </RadioOption>
  );
}
