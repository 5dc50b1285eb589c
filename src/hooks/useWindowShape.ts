import { useWindowDimensions } from 'react-native';

import { SHORT_HEIGHT, TABLET_WIDTH, TWO_PANE_WIDTH } from '@/src/theme/measures';

/** `cramped` is both short and narrow, as half of a phone's split screen is. */
export type WindowShape = 'upright' | 'sideways' | 'cramped' | 'tablet';

/** By the window and not the device, so that a tablet's narrow split view gets a phone's layout. */
export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  if (height < SHORT_HEIGHT) return width >= TWO_PANE_WIDTH ? 'sideways' : 'cramped';
  return width >= TABLET_WIDTH ? 'tablet' : 'upright';
}
