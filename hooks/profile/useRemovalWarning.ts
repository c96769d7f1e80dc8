import { useTranslation } from 'react-i18next';
import { sumBy } from '@/domain/collections';
import type { AppDependencies } from '@/services/dependencies';
import { countUnsentReceipts } from '@/services/register/queries';
import { useDataQuery } from '../useDataQuery';

function sumUnsentReceipts(dependencies: AppDependencies, profileIds: string[]): number {
  return sumBy(profileIds, (profileId) => countUnsentReceipts(dependencies, profileId));
}

/** Appends to `message` a warning about offline receipts, which exist nowhere but in these profiles. */
export function useRemovalWarning(message: string, profileIds: string[]): string {
  const { t } = useTranslation();
  const receiptCount = useDataQuery(sumUnsentReceipts, profileIds);
  return receiptCount > 0 ? `${message}\n\n${t('profile.remove.unsentReceipts', { receiptCount })}` : message;
}
