import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, and the `onLayout` that measures it. A browser lays out a covered screen at 0, which is ignored. */
export function useSize(width = 0, height = 0): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width, height });
  return [size, ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)];
}
