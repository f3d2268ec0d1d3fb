import {type ReactNode, useState} from 'react';

import {Column} from 'components/core';
import {SegmentedControl, type SegmentOption} from 'components/form/SegmentedControl';
import {CitySearch} from 'components/location/CitySearch';
import {CoordinateForm} from 'components/location/CoordinateForm';
import type {NamedLocation} from 'domain/location';
import {GAP} from 'theme/layout';

type PickerMode = 'search' | 'coordinates';

const MODE_OPTIONS: SegmentOption<PickerMode>[] = [
  {value: 'search', label: 'Search'},
  {value: 'coordinates', label: 'Coordinates'},
];

interface LocationPickerProps {
  onSelect: (location: NamedLocation) => unknown;
  /** Shown in place of the search hint while nothing is typed. */
  suggestions?: ReactNode;
}

/** Finds a location without any request. Place it inside a scrolling view. */
export function LocationPicker({onSelect, suggestions}: LocationPickerProps): ReactNode {
  const [mode, setMode] = useState<PickerMode>('search');
  // Both modes stay mounted, so that switching keeps what was typed.
  return (
    <>
      <SegmentedControl label="How to choose a location" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <Column gap={GAP} style={{display: mode === 'search' ? 'flex' : 'none'}}>
        <CitySearch onSelect={onSelect} suggestions={suggestions} />
      </Column>
      <Column gap={GAP} style={{display: mode === 'coordinates' ? 'flex' : 'none'}}>
        <CoordinateForm onSelect={onSelect} />
      </Column>
    </>
  );
}
