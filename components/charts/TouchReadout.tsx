import {minIndex} from 'd3-array';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {ReadoutTooltip} from 'components/charts/ReadoutTooltip';
import {useReadoutGesture} from 'components/charts/useReadoutGesture';
import {createStepActionProps} from 'components/core';
import type {Readout} from 'content/readout';
import {clampValue} from 'utils/math';

interface TouchReadoutProps<Item> {
  /** What a screen reader says in place of the chart. */
  summary: string;
  /** The selectable data points, from left to right. */
  items: Item[];
  getItemX: (item: Item) => number;
  describeItem: (item: Item) => Readout;
  /** The index of the item that a screen reader's first step selects. */
  initialIndex?: number;
  width: number;
  /** The length of the cursor line, from the top of the chart. */
  cursorHeight: number;
  /** The gestures have the test IDs `<testID>-drag` and `<testID>-tap`. */
  testID: string;
  /** The chart. It needs 44 points above it inside its card, which a Card's title provides. */
  children: ReactNode;
}

/** Shows the item nearest to a finger. A screen reader steps through the items with its adjust gestures. */
export function TouchReadout<Item>({
  summary,
  items,
  getItemX,
  describeItem,
  initialIndex = 0,
  width,
  cursorHeight,
  testID,
  children,
}: TouchReadoutProps<Item>): ReactNode {
  const {gesture, touchX} = useReadoutGesture(testID);
  const [steppedIndex, setSteppedIndex] = useState<number | null>(null);
  const selectedIndex =
    touchX === null ? steppedIndex : minIndex(items, candidate => Math.abs(getItemX(candidate) - touchX));
  const item = selectedIndex === null ? undefined : items.at(selectedIndex);
  const selection = item === undefined ? null : {x: getItemX(item), readout: describeItem(item)};

  function handleStep(step: number): void {
    setSteppedIndex(clampValue(steppedIndex === null ? initialIndex : steppedIndex + step, 0, items.length - 1));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID={testID}
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={selection ? `${selection.readout.label}: ${selection.readout.value}` : undefined}
        {...createStepActionProps(handleStep)}>
        <View aria-hidden style={{pointerEvents: 'none'}}>
          {children}
        </View>
        {selection && <ReadoutTooltip {...selection} width={width} cursorHeight={cursorHeight} />}
      </View>
    </GestureDetector>
  );
}
