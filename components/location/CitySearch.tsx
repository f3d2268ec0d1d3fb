import {type ReactNode, useMemo, useState} from 'react';

import {ListRow} from 'components/content/ListRow';
import {ListSection} from 'components/content/ListSection';
import {MessageView} from 'components/content/MessageView';
import {LabeledInput} from 'components/form/LabeledInput';
import {describeArea} from 'content/location';
import {MAX_QUERY_LENGTH, searchCities} from 'domain/cities/citySearch';
import {describePosition} from 'domain/cities/nearestCity';
import {parseCoordinatePair} from 'domain/coordinateText';
import type {NamedLocation} from 'domain/location';
import {useFormatter} from 'hooks/useFormatter';

const SEARCH_HINT = (
  <MessageView
    icon="search-outline"
    title="Find your town"
    message="Search works offline, and nothing you type leaves your phone."
  />
);
const NO_MATCH = (
  <MessageView
    icon="map-outline"
    color="warning"
    title="No town by that name"
    message="Try a larger town nearby, or enter coordinates."
  />
);

interface CitySearchProps {
  onSelect: (location: NamedLocation) => unknown;
  suggestions?: ReactNode;
}

function findLocations(query: string): NamedLocation[] {
  const coordinates = parseCoordinatePair(query);
  return coordinates ? [describePosition(coordinates)] : searchCities(query);
}

export function CitySearch({onSelect, suggestions = SEARCH_HINT}: CitySearchProps): ReactNode {
  const formatter = useFormatter();
  const [query, setQuery] = useState('');
  const locations = useMemo(() => findLocations(query), [query]);
  const emptyState = query.trim() === '' ? suggestions : NO_MATCH;

  function renderLocation(location: NamedLocation, index: number): ReactNode {
    function handlePress(): void {
      onSelect(location);
    }
    return (
      <ListRow key={index} title={location.name} subtitle={describeArea(location, formatter)} onPress={handlePress} />
    );
  }

  return (
    <>
      <LabeledInput
        label="Town or city"
        icon="search"
        placeholder="For example Tromsø"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
        errorMessage={
          query.length > MAX_QUERY_LENGTH ? `A town name can have up to ${MAX_QUERY_LENGTH} characters.` : undefined
        }
      />
      {locations.length > 0 ? <ListSection>{locations.map(renderLocation)}</ListSection> : emptyState}
    </>
  );
}
