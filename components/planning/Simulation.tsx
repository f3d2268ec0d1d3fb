import {type ReactNode, useState} from 'react';

import {SimulatedMap} from 'components/planning/SimulatedMap';
import {SimulationCard} from 'components/planning/SimulationCard';
import type {NamedLocation} from 'domain/location';
import {DEFAULT_KP_CHOICE, resolveSimulatedKp} from 'domain/planning/simulatedKp';
import type {StayNight} from 'domain/planning/stay';
import {useConditions} from 'hooks/useConditions';

interface SimulationProps {
  location: NamedLocation;
  /** The night that contains `time`. */
  night: StayNight;
  time: number;
  onSelectLocation: (location: NamedLocation) => void;
}

/** The oval and the verdict at one time. It holds the slider's Kp, so that a drag does not render the other cards. */
export function Simulation({location, night, time, onSelectLocation}: SimulationProps): ReactNode {
  const {kpForecast} = useConditions().conditions;
  const [kpChoice, setKpChoice] = useState(DEFAULT_KP_CHOICE);
  const simulatedKp = resolveSimulatedKp(kpChoice, kpForecast, time);

  function handleKpChange(kp: number): void {
    setKpChoice({kp, overrideTime: time});
  }

  function handleForecastPress(): void {
    setKpChoice({...kpChoice, overrideTime: null});
  }

  return (
    <>
      <SimulatedMap location={location} time={time} kp={simulatedKp.kp} onSelectLocation={onSelectLocation} />
      <SimulationCard
        location={location}
        night={night}
        time={time}
        simulatedKp={simulatedKp}
        onKpChange={handleKpChange}
        onForecastPress={handleForecastPress}
      />
    </>
  );
}
