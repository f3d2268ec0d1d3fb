import {type AxiosInstance, isAxiosError} from 'axios';

import type {Clock} from 'services/clock';
import {SECOND_MS} from 'utils/duration';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_BODY_BYTES = 8 * 1024 * 1024;

const RETRY_DELAYS_MS = [SECOND_MS, 2 * SECOND_MS, 4 * SECOND_MS];

export interface HttpServices {
  http: AxiosInstance;
  clock: Clock;
}

class OversizedBodyError extends Error {
  constructor() {
    super(`response body exceeds ${MAX_BODY_BYTES} bytes`);
  }
}

/** React Native's XMLHttpRequest ignores `maxContentLength`, and on iOS `timeout` limits only idle time. */
async function requestText(http: AxiosInstance, url: string): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let receivedBytes = 0;
  try {
    const response = await http.get<string>(url, {
      responseType: 'text',
      timeout: REQUEST_TIMEOUT_MS,
      signal: controller.signal,
      onDownloadProgress: ({loaded}) => {
        receivedBytes = loaded;
        if (receivedBytes > MAX_BODY_BYTES) {
          controller.abort();
        }
      },
    });
    if (response.data.length > MAX_BODY_BYTES) {
      throw new OversizedBodyError();
    }
    return response.data;
  } catch (error) {
    throw receivedBytes > MAX_BODY_BYTES ? new OversizedBodyError() : error;
  } finally {
    clearTimeout(timer);
  }
}

/** A SyntaxError means a truncated body. A 4xx status or a body of the wrong shape would only repeat. */
function isRetryable(error: unknown): boolean {
  if (isAxiosError(error)) {
    const status = error.response?.status;
    return status === undefined || status < 400 || status >= 500;
  }
  return error instanceof SyntaxError;
}

/** Downloads and parses `url`, with up to three retries. */
export async function fetchBody<Value>(
  {http, clock}: HttpServices,
  url: string,
  parseBody: (text: string) => Value,
): Promise<Value> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return parseBody(await requestText(http, url));
    } catch (error) {
      if (!isRetryable(error)) {
        throw error;
      }
      await clock.sleep(delayMs);
    }
  }
  return parseBody(await requestText(http, url));
}
