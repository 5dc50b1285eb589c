import { useWindowDimensions } from 'react-native';

import { TABLET_WIDTH } from '@/src/theme/measures';

/** By window width, so that a tablet's narrow split view gets the phone layout. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}
