import {AxiosError} from 'axios';

import type {DevState} from 'dev/devState';
import {CLOUD_ROUTES} from 'dev/providers/cloudRoutes';
import {GOES_ROUTES} from 'dev/providers/goesRoutes';
import {HISTORY_ROUTES} from 'dev/providers/historyRoutes';
import type {StubResponse} from 'dev/providers/httpStub';
import {KP_ROUTES} from 'dev/providers/kpRoutes';
import {OVAL_ROUTES} from 'dev/providers/ovalRoutes';
import {SOLAR_WIND_ROUTES} from 'dev/providers/solarWindRoutes';
import type {Scenario} from 'dev/scenarios';

const ROUTES = {...KP_ROUTES, ...SOLAR_WIND_ROUTES, ...GOES_ROUTES, ...OVAL_ROUTES, ...CLOUD_ROUTES, ...HISTORY_ROUTES};

/** Returns what the provider of `url` would serve at `time`, in its real wire format. */
export function buildProviderResponse(scenario: Scenario, time: number, url: string): StubResponse {
  const parsedUrl = new URL(url);
  const path = Object.keys(ROUTES).find(routePath => parsedUrl.pathname.endsWith(routePath));
  if (path === undefined) {
    return {status: 404, body: 'Not Found'};
  }
  const body = ROUTES[path]({scenario, time: scenario.frozenAt ?? time, url: parsedUrl});
  return {status: 200, body: typeof body === 'string' ? body : JSON.stringify(body)};
}

export class FakeProviders {
  readonly requestedUrls: string[] = [];
  /** Replaces the response to each URL that contains the key. */
  readonly overrides = new Map<string, () => Promise<StubResponse> | StubResponse>();

  constructor(private readonly devState: DevState) {}

  getResponse = (url: string): Promise<StubResponse> | StubResponse => {
    const {scenario, clock} = this.devState;
    this.requestedUrls.push(url);
    if (scenario.network === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    if (scenario.network === 'unresponsive') {
      return new Promise(() => undefined);
    }
    if (scenario.failingUrlParts.some(urlPart => url.includes(urlPart))) {
      return {status: 503, body: 'Service Unavailable'};
    }
    const getOverride = [...this.overrides].find(([urlPart]) => url.includes(urlPart))?.[1];
    return getOverride?.() ?? buildProviderResponse(scenario, clock.getTime(), url);
  };
}
