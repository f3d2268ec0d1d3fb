import type {PersistedClient} from '@tanstack/react-query-persist-client';
import {fromByteArray, toByteArray} from 'base64-js';
import {groups, sort} from 'd3-array';

import type {Download} from 'domain/freshness';

/** Bounds the feeds that have one entry per location or date range. */
const MAX_ENTRIES_PER_FEED = 32;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Converts the cells of a grid. A JSON replacer and reviver would visit every number of every feed instead. */
function convertCells<Cells>(query: PersistedQuery, convertValue: (cells: Cells) => unknown): PersistedQuery {
  const {value, fetchedAt} = query.state.data as Download<{cells?: Cells}>;
  if (value.cells === undefined) {
    return query;
  }
  return {...query, state: {...query.state, data: {fetchedAt, value: {...value, cells: convertValue(value.cells)}}}};
}

/** A feed whose last refresh failed is stored with its data and without the error. */
function clearError(query: PersistedQuery): PersistedQuery {
  return {...query, state: {...query.state, status: 'success', error: null, fetchFailureReason: null}};
}

export function serializeClient(client: PersistedClient): string {
  const newestFirst = sort(client.clientState.queries, query => -query.state.dataUpdatedAt);
  const queries = groups(newestFirst, query => query.queryKey[0])
    .flatMap(([, feedQueries]) => feedQueries.slice(0, MAX_ENTRIES_PER_FEED))
    .map(query => convertCells(clearError(query), fromByteArray));
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

export function deserializeClient(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  const queries = client.clientState.queries.map(query => convertCells(query, toByteArray));
  return {...client, clientState: {mutations: [], queries}};
}
