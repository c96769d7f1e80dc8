import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormats, type DateFormats } from '@/utils/format';

export function useDateFormats(): DateFormats {
  const { language } = useTranslation().i18n;
  return useMemo(() => createDateFormats(language === 'en' ? 'en' : 'uk'), [language]);
}
