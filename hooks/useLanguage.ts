import { useTranslation } from 'react-i18next';
import type { Language } from '@/domain/settings';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'uk';
}
