import { getLinkingURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { takeLink } from '@/src/shortcuts/heldLinks';

export function leaveForLibrary(): void {
  router.dismissTo('/');
}

/** Acts once on each link that leads to this screen. `act` must keep its identity. */
export function useLink(act: (link: string) => void): void {
  const { ticket } = useLocalSearchParams<{ ticket?: string }>();
  useEffect(() => {
    // On the web there is no ticket: the page's own address is the link.
    const link = ticket === undefined ? getLinkingURL() : takeLink(ticket);
    if (link === null) leaveForLibrary();
    else act(link);
  }, [ticket, act]);
}
