import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { listMatchedObligations } from '@/services/payments/paymentMatches';
import { ObligationRow } from '../tax/ObligationRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

interface Props {
  transactionId: number;
}

/** The obligations that a transaction settles. Renders nothing when there are none. */
export function MatchedObligations({ transactionId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const obligations = useDataQuery(listMatchedObligations, useActiveProfile().id, transactionId);
  if (obligations.length === 0) return null;

  return (
    <Section title={t('payments.settlement.matchedTo')}>
      <RowGroup>
        {obligations.map((obligation) => (
          <ObligationRow
            key={obligation.id}
            obligation={obligation}
            onPress={() => navigation.navigate('Settlement', { obligationId: obligation.id }, { pop: true })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
