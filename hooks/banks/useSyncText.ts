import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, toIsoDate } from '@/domain/dates';
import type { SyncProgress } from '@/services/banks/syncBankConnection';
import { useDateFormats } from '../useDateFormats';
import { useDependencies } from '../useDependencies';

export function useSyncText() {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { formatTime, formatDateTime } = useDateFormats();

  return {
    getLastSyncText(lastSyncAt: Date | null): string {
      if (!lastSyncAt) return t('banks.sync.never');
      const dayCount = countDaysBetween(toIsoDate(lastSyncAt), toIsoDate(clock.getNow()));
      if (dayCount === 0) return t('banks.sync.today', { time: formatTime(lastSyncAt) });
      if (dayCount === 1) return t('banks.sync.yesterday', { time: formatTime(lastSyncAt) });
      return t('banks.sync.earlier', { time: formatDateTime(lastSyncAt) });
    },
    getTimeLeftText({ remainingMs }: SyncProgress): string {
      const minuteCount = Math.round(remainingMs / millisecondsInMinute);
      return minuteCount > 0 ? t('banks.sync.minutesLeft', { minuteCount }) : t('banks.sync.secondsLeft');
    },
  };
}
