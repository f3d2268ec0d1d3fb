import {act, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView, State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {TouchReadout} from 'components/charts/TouchReadout';
import {READOUT_TIMEOUT_MS} from 'components/charts/useReadoutGesture';
import {fireAccessibilityAction} from 'tests/fireAccessibilityAction';

const getItemX = day => 100 * day;
const describeItem = day => ({label: `Day ${day}`, value: `Kp ${2 * day}`});

function renderChart(items = [1, 2, 3]) {
  return render(
    <GestureHandlerRootView>
      <TouchReadout
        summary="Kp rises"
        items={items}
        getItemX={getItemX}
        describeItem={describeItem}
        initialIndex={1}
        width={400}
        cursorHeight={100}
        testID="chart">
        {null}
      </TouchReadout>
    </GestureHandlerRootView>,
  );
}

function tapChart(x) {
  return act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{x, state: State.ACTIVE}]));
}

function stepChart(actionName) {
  return fireAccessibilityAction(screen.getByLabelText('Kp rises'), actionName);
}

function queryTooltipValue() {
  return screen.queryByText(/^Kp \d/, {includeHiddenElements: true});
}

afterEach(() => jest.useRealTimers());

it('a tap shows the nearest item', async () => {
  await renderChart();
  await tapChart(230);
  expect(queryTooltipValue()).toHaveTextContent('Kp 4');
});

it('a drag beyond the edge shows the last item', async () => {
  await renderChart();
  await act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{x: 100}, {x: 900, state: State.END}]));
  expect(queryTooltipValue()).toHaveTextContent('Kp 6');
});

it('the readout is hidden after its timeout', async () => {
  jest.useFakeTimers();
  await renderChart();
  await tapChart(100);
  await act(() => jest.advanceTimersByTime(READOUT_TIMEOUT_MS));
  expect(queryTooltipValue()).toBeNull();
});

it('a tap on a chart without items shows nothing', async () => {
  await renderChart([]);
  await tapChart(100);
  expect(queryTooltipValue()).toBeNull();
});

it("a screen reader's first step selects initialIndex", async () => {
  await renderChart();
  await stepChart('increment');
  expect(screen.getByLabelText('Kp rises')).toHaveAccessibilityValue({text: 'Day 2: Kp 4'});
});

it("a screen reader's steps stop at the first item", async () => {
  await renderChart();
  await stepChart('decrement');
  await stepChart('decrement');
  await stepChart('decrement');
  expect(screen.getByLabelText('Kp rises')).toHaveAccessibilityValue({text: 'Day 1: Kp 2'});
});
