import {type FeedQuery, useFeed} from 'hooks/feeds/useFeed';
import {dailyKpFeed, type RecentDay} from 'network/dailyKp';

export function useDailyKpFeed(): FeedQuery<RecentDay[]> {
  return useFeed(dailyKpFeed);
}
