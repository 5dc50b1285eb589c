import { useAppSelector } from '@/src/state/hooks';
import type { Settings } from '@/src/storage/records';

export function useSettings(): Settings {
  return useAppSelector((state) => state.library.settings);
}
