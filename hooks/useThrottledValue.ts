import {useEffect, useState} from 'react';

/** Follows `value`, but changes at most once per `intervalMs`. The first change is immediate and the last is kept. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [state, setState] = useState({value, isThrottled: false});
  if (!state.isThrottled && state.value !== value) {
    setState({value, isThrottled: true});
  }

  useEffect(() => {
    if (!state.isThrottled) {
      return;
    }
    const timer = setTimeout(() => setState({...state, isThrottled: false}), intervalMs);
    return () => clearTimeout(timer);
  }, [state, intervalMs]);

  return state.value;
}
