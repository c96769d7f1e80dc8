import { useTranslation } from 'react-i18next';
import { toIsoDate } from '@/domain/dates';
import { getEntitlement } from '@/services/account/entitlement';
import { formatNumericDate } from '@/utils/format';
import { useDataQuery } from '../useDataQuery';

export function usePlanText(): { name: string; status: string } {
  const { t } = useTranslation();
  const entitlement = useDataQuery(getEntitlement);

  if (entitlement.tier === 'free') return { name: t('account.plan.free'), status: t('account.plan.freeNote') };
  const date = formatNumericDate(toIsoDate(new Date(entitlement.until)));
  return { name: t('account.packageName'), status: t(`account.plan.${entitlement.tier}Until`, { date }) };
}
