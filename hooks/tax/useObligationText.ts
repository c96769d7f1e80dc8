import { useMemo } from 'react';
import { createObligationText } from '@/utils/obligationText';
import { useLanguage } from '../useLanguage';
import { useToday } from '../useToday';

export function useObligationText() {
  const language = useLanguage();
  const today = useToday();
  return useMemo(() => createObligationText(language, today), [language, today]);
}
