import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { scrolledBy, timeAt, zoomed, type Viewport } from './viewport';

/** On the web, a wheel or a trackpad's pinch zooms about the pointer, and a sideways swipe scrolls. */
export function useWheelZoom(viewport: SharedValue<Viewport>): RefObject<View | null> {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const element = ref.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const view = viewport.get();
      const x = event.clientX - element.getBoundingClientRect().left;
      // Browsers send a trackpad's pinch as a wheel with Ctrl held, in much smaller steps.
      const factor = 2 ** (-event.deltaY / (event.ctrlKey ? 60 : 240));
      const isSideways = Math.abs(event.deltaX) > Math.abs(event.deltaY);
      viewport.set(isSideways ? scrolledBy(view, event.deltaX) : zoomed(view, factor, timeAt(view, x), x));
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [viewport]);
  return ref;
}
