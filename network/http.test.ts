import axios, {CanceledError} from 'axios';

import {createHttpStub} from 'dev/providers/httpStub';
import {fetchBody, MAX_BODY_BYTES} from 'network/http';

const OK_RESPONSE = {status: 200, body: '[1]'};

/** The last response repeats. */
function createHttpServices(...responses) {
  const delaysMs = [];
  const http = createHttpStub(() => responses[Math.min(delaysMs.length, responses.length - 1)]);
  return {http, delaysMs, clock: {sleep: async delayMs => delaysMs.push(delayMs)}};
}

afterEach(() => jest.useRealTimers());

it('retries three times with a doubling delay', async () => {
  const services = createHttpServices({status: 503, body: ''});

  await expect(fetchBody(services, '/feed', JSON.parse)).rejects.toThrow('503');

  expect(services.delaysMs).toEqual([1000, 2000, 4000]);
});

it('retries a truncated body', async () => {
  await expect(
    fetchBody(createHttpServices({status: 200, body: '[1'}, OK_RESPONSE), '/feed', JSON.parse),
  ).resolves.toEqual([1]);
});

it.each([404, 429])('does not retry HTTP %d', async status => {
  await expect(fetchBody(createHttpServices({status, body: ''}, OK_RESPONSE), '/feed', JSON.parse)).rejects.toThrow(
    String(status),
  );
});

it('rejects a body over 8 MB without a retry', async () => {
  const services = createHttpServices({status: 200, body: '[1]'.padEnd(MAX_BODY_BYTES + 1)}, OK_RESPONSE);

  await expect(fetchBody(services, '/feed', JSON.parse)).rejects.toThrow('exceeds 8388608 bytes');
});

it('aborts a request after 10 seconds', async () => {
  jest.useFakeTimers();
  const signals = [];
  const adapter = ({signal}) =>
    new Promise((_resolve, reject) => {
      signals.push(signal);
      signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  fetchBody({...createHttpServices(), http: axios.create({adapter})}, '/feed', JSON.parse).catch(() => undefined);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(signals.map(signal => signal.aborted)).toEqual([true, false]);
});
