import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TAX_CABINET_URL } from '@/constants/links';
import type { Recipient } from '@/domain/payments/recipientAccounts';
import type { TaxKind } from '@/domain/tax/kinds';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDependencies } from '@/hooks/useDependencies';
import { useOpenLink } from '@/hooks/useOpenLink';
import { saveRecipient } from '@/services/payments/recipients';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MessageCard } from '../ui/MessageCard';
import { Stack } from '../ui/Stack';
import { RecipientStatusNotice } from './RecipientStatusNotice';
import { RecipientSummary } from './RecipientSummary';

interface Props {
  kind: TaxKind;
  recipient?: Recipient;
}

/** Replaces the payment details until the tax has an account that can be offered. */
export function RecipientPrompt({ kind, recipient }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const profile = useActiveProfile();
  const openLink = useOpenLink();
  const confirmAccount = useAction(
    (account: Recipient) => saveRecipient(dependencies, profile.id, { ...account, origin: 'confirmed' }),
    { successMessage: t('common.saved') },
  );
  const openForm = () => navigation.navigate('RecipientAccount', { kind });

  if (!recipient) {
    return (
      <MessageCard
        icon="credit-card"
        title={t('payments.accounts.missingTitle')}
        message={t('payments.accounts.missing')}
      >
        <Button label={t('payments.accounts.add')} onPress={openForm} />
      </MessageCard>
    );
  }

  const isExpired = recipient.status === 'expired';
  return (
    <Card>
      <Stack>
        <RecipientStatusNotice
          status={recipient.status}
          action={{ label: t('payments.form.openCabinet'), onPress: () => openLink(TAX_CABINET_URL) }}
        />
        <RecipientSummary account={recipient} />
        <Button label={t('payments.accounts.update')} onPress={openForm} />
        {isExpired && (
          <Button
            variant="secondary"
            label={t('payments.accounts.confirm')}
            onPress={() => confirmAccount.run(recipient)}
          />
        )}
      </Stack>
    </Card>
  );
}
