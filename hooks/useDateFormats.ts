import { useMemo } from 'react';
import { createDateFormats, type DateFormats } from '@/utils/format';
import { useLanguage } from './useLanguage';

export function useDateFormats(): DateFormats {
  const language = useLanguage();
  return useMemo(() => createDateFormats(language), [language]);
}
