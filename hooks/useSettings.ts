import type { Settings } from '@/domain/settings';
import { getSettings } from '@/services/settings';
import { useDataQuery } from './useDataQuery';

export function useSettings(): Settings {
  return useDataQuery(getSettings);
}
