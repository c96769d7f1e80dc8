import { useTranslation } from 'react-i18next';
import type { LimitUsage } from '@/domain/tax/incomeLimit';
import { formatPercent } from '@/utils/format';
import { ProgressBar } from '../ui/ProgressBar';

interface Props {
  usage: LimitUsage;
  forecastMinor?: number;
}

export const LEVEL_TONES = { normal: 'accent', warning: 'warning', exceeded: 'danger' } as const;

/** Rounds down, so that 90% and 100% appear only once they are reached. */
export function formatLimitShare(amountMinor: number, limitMinor: number): string {
  return formatPercent(Math.floor((amountMinor * 100) / limitMinor));
}

export function LimitBar({ usage: { year, usedMinor, limitMinor, level }, forecastMinor = 0 }: Props) {
  const { t } = useTranslation();

  return (
    <ProgressBar
      label={t('home.limit.title', { year })}
      fraction={usedMinor / limitMinor}
      projectedFraction={forecastMinor / limitMinor}
      color={LEVEL_TONES[level]}
    />
  );
}
