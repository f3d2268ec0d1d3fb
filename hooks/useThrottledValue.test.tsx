import {act, renderHook} from '@testing-library/react-native';

import {useThrottledValue} from 'hooks/useThrottledValue';

const INTERVAL_MS = 100;

async function renderValues(values) {
  const {result, rerender} = await renderHook(value => useThrottledValue(value, INTERVAL_MS), {
    initialProps: 'initial',
  });
  for (const value of values) {
    await rerender(value);
  }
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('applies only the first of several changes within the interval', async () => {
  const result = await renderValues(['first', 'second', 'last']);

  expect(result.current).toBe('first');
});

it('applies the last change when the interval ends', async () => {
  const result = await renderValues(['first', 'second', 'last']);

  await act(() => jest.advanceTimersByTime(INTERVAL_MS));

  expect(result.current).toBe('last');
});
