import { useTranslation } from 'react-i18next';
import { MatchedObligations } from '@/components/payments/MatchedObligations';
import { ClassSection } from '@/components/transactions/ClassSection';
import { ManualEntryActions } from '@/components/transactions/ManualEntryActions';
import { RateSection } from '@/components/transactions/RateSection';
import { TaxableSection } from '@/components/transactions/TaxableSection';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { TransactionSummary } from '@/components/transactions/TransactionSummary';
import { Card } from '@/components/ui/Card';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { HOME_CURRENCY } from '@/domain/money';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getTransactionDetails } from '@/services/transactions/getTransactionDetails';
import type { ScreenProps } from '../navigation/screenRegistry';
import type { TransactionRoutes } from './routes';

export function TransactionScreen({ route }: ScreenProps<TransactionRoutes['Transaction']>) {
  const { t } = useTranslation();
  const details = useDataQuery(getTransactionDetails, useActiveProfile().id, route.params.transactionId);
  const title = t('transactions.details.title');

  if (!details) {
    return (
      <Screen title={title}>
        <MessageCard icon="slash" tone="neutral" title={t('transactions.errors.notFound')} />
      </Screen>
    );
  }

  const { transaction, source, matchedTransaction } = details;
  const isForeign = transaction.currency !== HOME_CURRENCY;
  return (
    <Screen title={title} actions={source.provider === 'manual' && <ManualEntryActions transaction={transaction} />}>
      <TransactionSummary details={details} />
      {isForeign && transaction.rateDate === null && <RateSection transaction={transaction} />}
      <MatchedObligations transactionId={transaction.id} />
      <ClassSection details={details} />
      {(isForeign || transaction.amountMinor > 0 || transaction.klass === 'refund') && (
        <TaxableSection details={details} />
      )}
      {matchedTransaction && (
        <Section title={t('transactions.details.matched')}>
          <Card isPadded={false}>
            <TransactionRow isDetailed transaction={matchedTransaction} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
