import type {MagnetometerSeries} from 'domain/magnetometer';
import {type FeedQuery, useFeed} from 'hooks/feeds/useFeed';
import {primaryGoesFeed, secondaryGoesFeed} from 'network/goes';

interface GoesQueries {
  primaryGoes: FeedQuery<MagnetometerSeries>;
  secondaryGoes: FeedQuery<MagnetometerSeries>;
}

export function useGoesFeeds(isEnabled: boolean): GoesQueries {
  return {primaryGoes: useFeed(primaryGoesFeed, isEnabled), secondaryGoes: useFeed(secondaryGoesFeed, isEnabled)};
}
