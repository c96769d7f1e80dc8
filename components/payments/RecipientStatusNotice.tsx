import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecipientStatus } from '@/domain/payments/recipientAccounts';
import { Notice } from '../ui/Notice';

interface Props extends Pick<ComponentProps<typeof Notice>, 'action'> {
  status: RecipientStatus;
}

/** Why an account is not offered for payment. */
export function RecipientStatusNotice({ status, action }: Props) {
  const { t } = useTranslation();
  if (status === 'ready') return null;
  return (
    <Notice
      tone="warning"
      title={t(`payments.accounts.${status}Title`)}
      message={t(`payments.accounts.${status}`)}
      action={action}
    />
  );
}
