import { useTranslation } from 'react-i18next';
import type { RecipientAccount } from '@/domain/payments/types';
import { formatNumericDate } from '@/utils/format';
import { AppText } from '../ui/AppText';

interface Props {
  account: RecipientAccount;
}

export function RecipientOrigin({ account: { origin, date } }: Props) {
  const { t } = useTranslation();
  return (
    <AppText variant="note" color="muted">
      {t(`payments.accounts.origins.${origin}`, { date: formatNumericDate(date) })}
    </AppText>
  );
}
