import { routeForLink } from '@/src/shortcuts/heldLinks';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return routeForLink(path, initial);
}
