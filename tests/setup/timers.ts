const LONG_DELAY_MS = 2000;
const startTimer = globalThis.setTimeout;

// A request that a fake never answers leaves its timeout running, which must not keep the Jest worker alive.
globalThis.setTimeout = (callback, delayMs, ...parameters) => {
  const timer = startTimer(callback, delayMs, ...parameters);
  return delayMs >= LONG_DELAY_MS ? timer.unref() : timer;
};
