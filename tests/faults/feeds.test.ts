/** Serves each fault from a loopback server to the real HTTP client. */
import {once} from 'node:events';
import {createServer} from 'node:http';

import axios from 'axios';

import {buildProviderResponse} from 'dev/providers/FakeProviders';
import {SCENARIOS} from 'dev/scenarios';
import {createCloudFeed} from 'network/cloud';
import {readCachedFeed, refreshFeed} from 'network/feed';
import {primaryGoesFeed, secondaryGoesFeed} from 'network/goes';
import {MAX_BODY_BYTES} from 'network/http';
import {kpFeed} from 'network/kp';
import {kpForecastFeed} from 'network/kpForecast';
import {minuteKpFeed} from 'network/minuteKp';
import {ovalFeed} from 'network/oval';
import {rtswFeed} from 'network/rtsw';
import {scalesFeed} from 'network/scales';
import {solarWindFeed} from 'network/solarWind';
import {runAlertCheck} from 'tasks/alerts/runAlertCheck';
import {createTestServices} from 'tests/createTestServices';
import {HOUR_MS} from 'utils/duration';

const SHORT_TIMEOUT_MS = 20;
const FEEDS = [
  kpFeed,
  minuteKpFeed,
  kpForecastFeed,
  scalesFeed,
  solarWindFeed,
  rtswFeed,
  ovalFeed,
  primaryGoesFeed,
  secondaryGoesFeed,
  createCloudFeed(SCENARIOS.storm.location),
];

const FAULTS = {
  'a timeout': () => undefined,
  'HTTP 404': response => response.writeHead(404).end(),
  'HTTP 429': response => response.writeHead(429).end('{"error": true}'),
  'HTTP 500': response => response.writeHead(500).end(),
  'an HTML page': response => response.end('<!doctype html><h1>Moved</h1>'),
  'an empty body': response => response.end(),
  'a truncated body': (response, body) => response.end(body.slice(0, body.length / 2)),
  'an oversized body': (response, body) => response.end(body.padEnd(MAX_BODY_BYTES + 1)),
};

let server;
let services;
let activeFault;

beforeEach(async () => {
  activeFault = null;
  services = await createTestServices();
  server = createServer((request, response) => {
    const {body} = buildProviderResponse(
      services.devState.scenario,
      services.clock.getTime(),
      `http://localhost${request.url}`,
    );
    return activeFault ? FAULTS[activeFault](response, body) : response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  services.http = axios.create({proxy: false});
  services.http.interceptors.request.use(config => ({
    ...config,
    url: config.url.replace(/^https:\/\/[^/]+/, `http://127.0.0.1:${server.address().port}`),
    timeout: activeFault === 'a timeout' ? SHORT_TIMEOUT_MS : config.timeout,
  }));
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function downloadAllFeeds() {
  return Promise.all(FEEDS.map(feed => refreshFeed(services, {...feed, refreshIntervalMs: 0})));
}

describe.each(Object.keys(FAULTS))('%s', fault => {
  it('fails each feed and leaves its cached data', async () => {
    expect(await downloadAllFeeds()).not.toContain(false);
    const cachedDownloads = FEEDS.map(feed => readCachedFeed(services, feed));
    activeFault = fault;

    expect(await downloadAllFeeds()).not.toContain(true);

    FEEDS.forEach((feed, index) => expect(readCachedFeed(services, feed)).toBe(cachedDownloads[index]));
  });

  it('gives a check no verdict and no alert', async () => {
    activeFault = fault;

    expect(await runAlertCheck(services, 'background')).toMatchObject({
      events: [],
      record: {verdict: null, failedFeedCount: 9},
    });
  });
});

it('sends no alert from feeds that froze during a storm', async () => {
  services.devState.updateScenario({getKp: () => 8, frozenAt: services.clock.getTime() - 4 * HOUR_MS});

  expect(await runAlertCheck(services, 'background')).toMatchObject({events: [], record: {verdict: null}});
});
