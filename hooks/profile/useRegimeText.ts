import { useTranslation } from 'react-i18next';
import { getTaxRegime } from '@/domain/profiles/getTaxRegime';
import type { Profile, TaxRegime } from '@/domain/profiles/types';
import { formatPercent } from '@/utils/format';
import { useToday } from '../useToday';

export function useRegimeText() {
  const { t } = useTranslation();
  const today = useToday();

  /** `2 група, ставка 15%` */
  function describeRegime({ group, vatPayer, localRatePercent }: TaxRegime): string {
    const parts = [t('profile.group', { group })];
    if (vatPayer) parts.push(t('profile.withVat'));
    if (localRatePercent !== undefined)
      parts.push(t('profile.withLocalRate', { rate: formatPercent(localRatePercent) }));
    return parts.join(', ');
  }

  return {
    describeRegime,
    describeProfile: ({ taxRegimes }: Profile) =>
      t('profile.caption', { regime: describeRegime(getTaxRegime(taxRegimes, today)) }),
  };
}
