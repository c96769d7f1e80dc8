import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getShiftEndTime, SHIFT_WARNING_MS } from '@/domain/register/timeLimits';
import { getNetTakings } from '@/domain/register/totals';
import type { ShiftReport } from '@/services/register/queries';
import { formatMoney } from '@/utils/format';
import { formatDuration } from '@/utils/registerText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { FittedText } from '../ui/FittedText';
import { HeroCaption } from '../ui/HeroCaption';
import { HeroCard, heroStyles } from '../ui/HeroCard';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';

interface Props {
  report: ShiftReport;
  /** Shows the time left in the shift. */
  time?: number;
  children?: ReactNode;
}

export function ShiftHero({ report: { shift, totals, cashMinor }, time, children }: Props) {
  const { t } = useTranslation();
  const remainingMs = time === undefined ? 0 : getShiftEndTime(shift) - time;

  return (
    <HeroCard testID="shift-hero">
      <Stack gap="xxs">
        <Inline isSpread isWrapping gap="xs">
          <HeroCaption>{t('register.shift.takings')}</HeroCaption>
          {remainingMs > 0 && (
            <Badge
              icon="clock"
              tone={remainingMs <= SHIFT_WARNING_MS ? 'danger' : 'neutral'}
              label={t('register.shift.timeLeft', { duration: formatDuration(t, remainingMs) })}
            />
          )}
        </Inline>
        <FittedText variant="hero" color="onHero">
          {formatMoney(getNetTakings(totals))}
        </FittedText>
        <Stack gap="xxs" style={heroStyles.smallText}>
          <AppText variant="strong" color="onHero">
            {t('register.shift.saleCount', { count: totals.sales.receiptCount })}
          </AppText>
          <AppText color="onHeroMuted">{t('register.shift.cashBalance', { amount: formatMoney(cashMinor) })}</AppText>
        </Stack>
      </Stack>
      {children}
    </HeroCard>
  );
}
