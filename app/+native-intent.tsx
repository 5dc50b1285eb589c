import { getLinkingURL } from 'expo-linking';

import { routeForLink } from '@/src/shortcuts/heldLinks';

let isFirstLink = true;

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  // On Android the router waits only 150 ms for the link that started the app. expo-linking has it at once,
  // but still holds it when the app is next opened from its icon.
  const link = (isFirstLink && initial && getLinkingURL()) || path;
  isFirstLink = false;
  return routeForLink(link, initial);
}
