import type {OvalGrid} from 'domain/oval';
import {type FeedQuery, useFeed} from 'hooks/feeds/useFeed';
import {ovalFeed} from 'network/oval';

export function useOvalFeed(isEnabled: boolean): FeedQuery<OvalGrid> {
  return useFeed(ovalFeed, isEnabled);
}
