import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ProgressLine } from './ProgressLine';

test('Cancel ignores the second half of a double tap, and takes a press after it', () => {
  jest.useFakeTimers();
  const onCancel = jest.fn();
  render(<ProgressLine progress={null} onCancel={onCancel} />);
  for (const presses of [0, 1]) {
    act(() => jest.advanceTimersByTime(300));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(onCancel).toHaveBeenCalledTimes(presses);
  }
});
