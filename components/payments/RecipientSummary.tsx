import { useTranslation } from 'react-i18next';
import type { RecipientAccount } from '@/domain/payments/types';
import { formatIban } from '@/utils/formatIban';
import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Stack';
import { RecipientOrigin } from './RecipientOrigin';

interface Props {
  account: RecipientAccount;
}

export function RecipientSummary({ account }: Props) {
  const { t } = useTranslation();
  const { iban, recipientName, recipientCode } = account;

  return (
    <Stack gap="xs">
      <AppText>{formatIban(iban)}</AppText>
      <AppText variant="note" color="secondary">
        {recipientCode ? t('payments.accounts.nameWithCode', { recipientName, recipientCode }) : recipientName}
      </AppText>
      <RecipientOrigin account={account} />
    </Stack>
  );
}
