import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { AboveKeyboard } from './AboveKeyboard';

const HEIGHT = 800;
const SYSTEM_BARS = 72;

const keyboard = (event, screenY) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY, height: HEIGHT - screenY } }));

test('the page gives the keyboard its room each time, and takes all of it back', async () => {
  render(<AboveKeyboard testID="page" />);
  const page = screen.getByTestId('page');
  await act(async () => fireEvent(page, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: HEIGHT } } }));
  const when = Platform.OS === 'ios' ? 'Will' : 'Did';

  for (const height of [300, 300, 260]) {
    await keyboard(`keyboard${when}Show`, HEIGHT - height);
    expect(page).toHaveStyle({ paddingBottom: height });
    // As ReactRootView.checkForKeyboardEvents reports it: the height of the visible area, not its bottom.
    await keyboard(`keyboard${when}Hide`, HEIGHT - SYSTEM_BARS);
    expect(page).toHaveStyle({ paddingBottom: 0 });
  }
});
