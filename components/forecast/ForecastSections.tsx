import {type ReactNode, useEffect, useState} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';

import {ForecastChartCard} from 'components/forecast/ForecastChartCard';
import {NightsCard} from 'components/forecast/NightsCard';
import {HIGHLIGHT_DURATION_MS, SectionHighlight} from 'components/forecast/SectionHighlight';
import {SolarWindCard} from 'components/forecast/SolarWindCard';
import {useConditions} from 'hooks/useConditions';
import {useOutlook} from 'hooks/useOutlook';
import type {ForecastSection} from 'routes';

interface ForecastSectionsProps {
  /** Highlighted for HIGHLIGHT_DURATION_MS after the first render. */
  initialSection: ForecastSection | undefined;
  /** Receives the scroll offset that shows the highlighted section. */
  onScrollRequest: (y: number) => void;
  isOffline: boolean;
}

export function ForecastSections({initialSection, onScrollRequest, isOffline}: ForecastSectionsProps): ReactNode {
  const {kpForecast} = useConditions().conditions;
  const nights = useOutlook();
  const [highlightedSection, setHighlightedSection] = useState(initialSection);
  // The cloud strip is part of the Kp card.
  const highlightedCard = highlightedSection === 'cloud' ? 'kp' : highlightedSection;
  const isStale = isOffline || kpForecast?.isStale === true;

  useEffect(() => {
    const timer = setTimeout(() => setHighlightedSection(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function renderCard(section: ForecastSection, card: ReactNode): ReactNode {
    function handleLayout(event: LayoutChangeEvent): void {
      if (section === highlightedCard) {
        // Offset 0 keeps the notices above the first card in view.
        onScrollRequest(section === 'kp' ? 0 : event.nativeEvent.layout.y);
      }
    }

    return (
      <View testID={`section-${section}`} onLayout={handleLayout}>
        {card}
        {section === highlightedSection && <SectionHighlight section={section} />}
      </View>
    );
  }

  return (
    <>
      {renderCard(
        'kp',
        <ForecastChartCard nights={nights} isStale={isStale} isCloudHighlighted={highlightedSection === 'cloud'} />,
      )}
      {renderCard('nights', <NightsCard nights={nights} isStale={isStale} />)}
      {renderCard('solarWind', <SolarWindCard isOffline={isOffline} />)}
    </>
  );
}
