import { Platform, type ViewProps } from 'react-native';

interface Adjustable {
  label: string;
  /** The value in words. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  /** Moves the value one step down (-1) or up (1). */
  onStep: (direction: -1 | 1) => void;
}

const KEY_STEPS: Record<string, -1 | 1 | undefined> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

/** Props that let a dragged handle be moved by a screen reader's swipe or by the arrow keys. */
export function adjustableProps({ label, valueText, value, min, max, onStep }: Adjustable): ViewProps {
  const onKeyDown = (event: KeyboardEvent): void => {
    const direction = KEY_STEPS[event.key];
    if (!direction) return;
    event.preventDefault();
    onStep(direction);
  };
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    // The native views take only whole numbers for these, and read the text in any case.
    ...(Platform.OS === 'web' && { 'aria-valuenow': value, 'aria-valuemin': min, 'aria-valuemax': max, onKeyDown }),
  };
}
