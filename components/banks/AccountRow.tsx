import { useTranslation } from 'react-i18next';
import { getAccountLabel } from '@/domain/banks/getAccountLabel';
import type { AccountSummary } from '@/services/banks/listSources';
import { formatDateRange, formatNumericDate } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Inline } from '../ui/Inline';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';

interface Props {
  account: AccountSummary;
}

export function AccountRow({ account }: Props) {
  const { t } = useTranslation();
  const { coveredRange, unbalancedRanges } = account;

  return (
    <Stack gap="sm">
      <Inline gap="xxs" isSpread isWrapping>
        <AppText>{getAccountLabel(account)}</AppText>
        <AppText variant="note" color="muted">
          {coveredRange
            ? t('banks.accounts.coveredSince', { date: formatNumericDate(coveredRange.startDate) })
            : t('banks.accounts.noStatement')}
        </AppText>
      </Inline>
      {!account.isAvailable && <Notice tone="warning" message={t('banks.errors.accountUnavailable')} />}
      {unbalancedRanges.length > 0 && (
        <Notice
          tone="warning"
          message={t('banks.accounts.unbalanced', { dates: unbalancedRanges.map(formatDateRange).join(', ') })}
        />
      )}
    </Stack>
  );
}
