import {createContext, type ReactNode, use, useMemo} from 'react';

import {computeConditions, type Conditions} from 'domain/conditions';
import type {FeedData} from 'domain/feedData';
import type {SavedLocation} from 'domain/location';
import {getObserver} from 'domain/observer';
import {type FeedQueries, useFeedQueries} from 'hooks/feeds/useFeedQueries';
import {useNow} from 'hooks/useNow';

interface SelectedConditions {
  location: SavedLocation;
  conditions: Conditions;
  feedData: FeedData;
}

interface ConditionsProviderProps {
  location: SavedLocation;
  children: ReactNode;
}

const ConditionsContext = createContext<SelectedConditions | null>(null);
// Request state changes more often than data, so it has its own context.
const FeedQueriesContext = createContext<FeedQueries | null>(null);

/** Computes the conditions of the selected location once, so that every screen shows the same ones. */
export function ConditionsProvider({location, children}: ConditionsProviderProps): ReactNode {
  const time = useNow();
  const {queries, feedData} = useFeedQueries(location, time);
  const value = useMemo(
    () => ({location, feedData, conditions: computeConditions(feedData, getObserver(location), time)}),
    [location, feedData, time],
  );
  return (
    <FeedQueriesContext value={queries}>
      <ConditionsContext value={value}>{children}</ConditionsContext>
    </FeedQueriesContext>
  );
}

export function useConditions(): SelectedConditions {
  const value = use(ConditionsContext);
  if (value === null) {
    throw new Error('useConditions must be called inside ConditionsProvider');
  }
  return value;
}

/** Returns the queries behind `useConditions`. A screen passes the ones it shows to `useFeedStatus`. */
export function useConditionsQueries(): FeedQueries {
  const queries = use(FeedQueriesContext);
  if (queries === null) {
    throw new Error('useConditionsQueries must be called inside ConditionsProvider');
  }
  return queries;
}
