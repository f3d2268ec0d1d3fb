import type {CalendarMonth} from 'domain/history/calendar';
import {type DateRange, FIRST_EVENT_YEAR, splitMonth, type StormEvent} from 'domain/history/storms';
import {type FeedQuery, useFeed} from 'hooks/feeds/useFeed';
import {type FeedStatus, useFeedStatus} from 'hooks/feeds/useFeedStatus';
import {createStormEventsFeed} from 'network/stormEvents';
import type {IsoDate} from 'utils/timeZone';

function useRangeQuery(range: DateRange, today: IsoDate): FeedQuery<StormEvent[]> {
  const isCovered = range.startDate >= `${FIRST_EVENT_YEAR}-01-01` && range.startDate <= today;
  return useFeed(createStormEventsFeed(range, today), isCovered);
}

/** Returns DONKI's storms of `month`. A range before its coverage or after `today` is not requested. */
export function useStormEvents(month: CalendarMonth, today: IsoDate): {events: StormEvent[]; status: FeedStatus} {
  const [firstRange, secondRange] = splitMonth(month);
  const queries = [useRangeQuery(firstRange, today), useRangeQuery(secondRange, today)];
  return {events: queries.flatMap(query => query.data?.value ?? []), status: useFeedStatus(queries)};
}
