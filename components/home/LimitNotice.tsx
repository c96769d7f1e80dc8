import { useTranslation } from 'react-i18next';
import type { LimitUsage } from '@/domain/tax/incomeLimit';
import { formatMoney, formatPercent } from '@/utils/format';
import { Notice } from '../ui/Notice';

interface Props {
  usage: LimitUsage;
}

export function LimitNotice({ usage: { level, group, usedMinor, limitMinor, excessRate } }: Props) {
  const { t } = useTranslation();
  const amount = formatMoney(Math.abs(limitMinor - usedMinor));
  const rate = formatPercent(excessRate);

  if (level === 'normal') return null;
  if (level === 'warning') return <Notice tone="warning" message={t('home.limit.warning', { amount, rate })} />;
  return (
    <Notice
      tone="danger"
      title={t('home.limit.exceededTitle', { amount })}
      message={t(group === 3 ? 'home.limit.exceededGroup3' : 'home.limit.exceeded', { rate })}
    />
  );
}
