import type {Feed} from 'network/feed';
import {fetchBody} from 'network/http';

export const SWPC_BASE_URL = 'https://services.swpc.noaa.gov';

interface SwpcFeedOptions<Value> {
  name: string;
  label: string;
  path: string;
  refreshIntervalMs: number;
  parseBody: (text: string) => Value;
}

/** Defines a feed that is one file of NOAA's Space Weather Prediction Center. */
export function createSwpcFeed<Value>({
  name,
  label,
  path,
  refreshIntervalMs,
  parseBody,
}: SwpcFeedOptions<Value>): Feed<Value> {
  return {
    queryKey: [name],
    label,
    refreshIntervalMs,
    downloadValue: services => fetchBody(services, SWPC_BASE_URL + path, parseBody),
  };
}
