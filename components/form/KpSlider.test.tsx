import {render, screen} from '@testing-library/react-native';

import {KpSlider} from 'components/form/KpSlider';
import {fireAccessibilityAction} from 'tests/fireAccessibilityAction';

it('announces its value as Kp', async () => {
  await render(<KpSlider label="Threshold" value={4.33} onChange={jest.fn()} />);

  expect(screen.getByRole('adjustable', {name: 'Threshold'})).toHaveAccessibilityValue({text: 'Kp 4.3'});
});

it.each([
  ['increment', 4, 13 / 3],
  ['decrement', 4, 11 / 3],
  ['increment', 9, 9],
  ['decrement', 1, 1],
])('a screen reader %s at Kp %d selects %d', async (actionName, value, expectedKp) => {
  const onChange = jest.fn();
  await render(<KpSlider label="Threshold" value={value} min={1} onChange={onChange} />);

  await fireAccessibilityAction(screen.getByRole('adjustable'), actionName);

  expect(onChange).toHaveBeenCalledWith(expectedKp);
});
