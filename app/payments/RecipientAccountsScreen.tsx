import { useTranslation } from 'react-i18next';
import { RecipientCard } from '@/components/payments/RecipientCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TAX_KINDS } from '@/domain/tax/kinds';

export function RecipientAccountsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('payments.accounts.title')}>
      {TAX_KINDS.map((kind) => (
        <RecipientCard key={kind} kind={kind} />
      ))}
      <Notice message={t('payments.accounts.hint')} />
    </Screen>
  );
}
