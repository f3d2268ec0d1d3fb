import type {ReactNode} from 'react';

import {ControlSelector} from 'components/camera/ControlSelector';
import type {ExposureSetup} from 'components/camera/exposureSetup';
import {PresetSelector} from 'components/camera/PresetSelector';
import {Ruler, RULER_HEIGHT} from 'components/camera/Ruler';
import {Skeleton} from 'components/content/Skeleton';
import {Column} from 'components/core';
import {SecondaryText} from 'components/text';
import {CONTROL_LABELS, describeUnsupportedControl, formatControlValues} from 'content/camera/controls';
import {type ControlName, findPreset, type PresetName, PRESETS} from 'domain/exposure/request';
import {findStopIndex, listStops} from 'domain/exposure/stops';
import {GAP, SCREEN_MARGIN} from 'theme/layout';

/** Every state of the panel has this height, so the viewfinder keeps its size. */
export const CONTROLS_MIN_HEIGHT = 168;

interface ExposureControlsProps {
  setup: ExposureSetup;
  onSelectControl: (control: ControlName) => void;
}

export function ExposureControls({setup, onSelectControl}: ExposureControlsProps): ReactNode {
  const {request, setRequest, plan, capabilities, control, suggestedPreset} = setup;
  const values = formatControlValues(request, plan);
  const stops = listStops(control, capabilities);

  function handleSelectPreset(preset: PresetName): void {
    setRequest(PRESETS[preset]);
  }

  function handleSelectStop(stopIndex: number): void {
    setRequest({...request, [control]: stops[stopIndex]});
  }

  return (
    <Column paddingHorizontal={GAP} style={{paddingTop: 8}}>
      <PresetSelector selected={findPreset(request)} suggested={suggestedPreset} onSelect={handleSelectPreset} />
      <ControlSelector values={values} selected={control} onSelect={onSelectControl} />
      {stops.length > 0 ? (
        <Ruler
          key={control}
          label={CONTROL_LABELS[control].full}
          valueText={values[control]}
          stopCount={stops.length}
          stopIndex={findStopIndex(stops, request[control], plan)}
          onChange={handleSelectStop}
        />
      ) : (
        <Column justify="center" paddingHorizontal={SCREEN_MARGIN} style={{minHeight: RULER_HEIGHT}}>
          <SecondaryText align="center" isCompact>
            {describeUnsupportedControl(control)}
          </SecondaryText>
        </Column>
      )}
    </Column>
  );
}

export function ExposureControlsSkeleton(): ReactNode {
  return (
    <Column align="center" gap={GAP} paddingHorizontal={SCREEN_MARGIN}>
      <Skeleton height={44} width={270} />
      <Skeleton height={44} />
      <Skeleton height={32} />
    </Column>
  );
}
