import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {RulerScale, STOP_WIDTH} from 'components/camera/RulerScale';
import {RoundButton} from 'components/content/RoundButton';
import {Column, createStepActionProps, Row} from 'components/core';
import {useServices} from 'hooks/useServices';
import {clampValue} from 'utils/math';

export const RULER_HEIGHT = 56;

interface RulerProps {
  label: string;
  valueText: string;
  stopCount: number;
  stopIndex: number;
  onChange: (stopIndex: number) => void;
}

/** A scale that slides under a fixed marker. For gloves, its stops are wide and each end has a step button. */
export function Ruler({label, valueText, stopCount, stopIndex, onChange}: RulerProps): ReactNode {
  const {haptics} = useServices();
  const [dragStartIndex, setDragStartIndex] = useState<number | null>(null);

  function selectStop(requestedIndex: number): void {
    const newIndex = clampValue(requestedIndex, 0, stopCount - 1);
    if (newIndex !== stopIndex) {
      haptics.playTick();
      onChange(newIndex);
    }
  }

  const panGesture = usePanGesture({
    disableReanimated: true,
    onBegin: () => setDragStartIndex(stopIndex),
    onUpdate: ({translationX}) => selectStop((dragStartIndex ?? stopIndex) - Math.round(translationX / STOP_WIDTH)),
    onFinalize: () => setDragStartIndex(null),
  });

  function handleDecrease(): void {
    selectStop(stopIndex - 1);
  }

  function handleIncrease(): void {
    selectStop(stopIndex + 1);
  }

  function handleStep(step: number): void {
    selectStop(stopIndex + step);
  }

  return (
    <Row gap={4} paddingHorizontal={4}>
      <RoundButton
        icon="remove"
        isFilled
        label={`Decrease ${label}`}
        isDisabled={stopIndex === 0}
        onPress={handleDecrease}
      />
      <Column flex={1}>
        <GestureDetector gesture={panGesture}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuetext={valueText}
            {...createStepActionProps(handleStep)}>
            <RulerScale height={RULER_HEIGHT} stopCount={stopCount} stopIndex={stopIndex} />
          </View>
        </GestureDetector>
      </Column>
      <RoundButton
        icon="add"
        isFilled
        label={`Increase ${label}`}
        isDisabled={stopIndex === stopCount - 1}
        onPress={handleIncrease}
      />
    </Row>
  );
}
