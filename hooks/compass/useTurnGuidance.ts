import {useEffect, useState, useSyncExternalStore} from 'react';

import {computeTurn, isTurnAligned} from 'domain/compass/heading';
import type {HeadingStore} from 'hooks/compass/useHeadingStore';
import {useServices} from 'hooks/useServices';

interface TurnGuidance {
  /** Degrees, positive to the right. Null without a heading or a bearing. */
  turn: number | null;
  isAligned: boolean;
}

/** Returns the turn towards `bearing`, and plays a haptic tick each time the phone comes into alignment with it. */
export function useTurnGuidance(store: HeadingStore, bearing: number | null): TurnGuidance {
  const {haptics} = useServices();
  const turn = useSyncExternalStore(store.subscribe, () =>
    store.heading === null || bearing === null ? null : computeTurn(store.heading, bearing),
  );
  const [wasAligned, setWasAligned] = useState(false);
  const isAligned = turn !== null && isTurnAligned(turn, wasAligned);
  if (isAligned !== wasAligned) {
    setWasAligned(isAligned);
  }

  useEffect(() => {
    if (isAligned) {
      haptics.playTick();
    }
  }, [isAligned, haptics]);

  return {turn, isAligned};
}
