import { useWindowDimensions } from 'react-native';

import { SHORT_HEIGHT, TABLET_WIDTH, TWO_PANE_WIDTH } from '@/src/theme/measures';
import { useIsLargeText } from '@/src/theme/typography';

/** Large text needs this much more height to leave the diagnosis a few lines. */
const LARGE_TEXT_ROOM = 80;

/** `cramped` is both short and narrow, as half of a phone's split screen is. */
export type WindowShape = 'upright' | 'sideways' | 'cramped' | 'tablet';

/** By the window and not the device, so that a tablet's narrow split view gets a phone's layout. */
export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_HEIGHT + (useIsLargeText() ? LARGE_TEXT_ROOM : 0);
  if (isShort) return width >= TWO_PANE_WIDTH ? 'sideways' : 'cramped';
  return width >= TABLET_WIDTH ? 'tablet' : 'upright';
}
