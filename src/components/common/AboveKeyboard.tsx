import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

/** Shrinks for the keyboard, on edge-to-edge Android too. */
export function AboveKeyboard(view: ViewProps): ReactElement {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  // Android reports a closed keyboard as starting above the system's bars, which would leave their height blank.
  return <KeyboardAvoidingView behavior="padding" enabled={isUp || Platform.OS !== 'android'} {...view} />;
}
