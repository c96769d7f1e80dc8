import { useTranslation } from 'react-i18next';
import type { Obligation } from '@/domain/payments/types';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { linkPayment } from '@/services/payments/corrections';
import { listLinkCandidates, type LinkCandidate } from '@/services/payments/paymentMatches';
import { formatMoney, formatNumericDate } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';

interface Props {
  obligation: Obligation;
  onClose: () => void;
}

export function LinkPaymentSheet({ obligation, onClose }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profile = useActiveProfile();
  const { getFullTitle } = useObligationText();
  const candidates = useDataQuery(listLinkCandidates, profile.id, obligation.id);

  const linkCandidate = useAction(
    (transactionId: number) => {
      linkPayment(dependencies, profile.id, transactionId, obligation.id);
      onClose();
    },
    { successMessage: t('payments.link.done') },
  );

  function getWarning({ kind, matchedObligations }: LinkCandidate): string | undefined {
    if (kind !== obligation.kind && kind !== 'unknown') return t('payments.link.otherTax');
    if (matchedObligations.length === 0) return undefined;
    return t('payments.link.matchedTo', { titles: matchedObligations.map(getFullTitle).join(', ') });
  }

  return (
    <BottomSheet title={t('payments.link.title')} subtitle={getFullTitle(obligation)} onClose={onClose}>
      <Notice
        title={candidates.length === 0 ? t('payments.link.empty') : undefined}
        message={t('payments.link.hint')}
      />
      {candidates.length > 0 && (
        <RowGroup>
          {candidates.map((candidate) => {
            const warning = getWarning(candidate);
            return (
              <ListRow
                key={candidate.transactionId}
                title={formatNumericDate(candidate.date)}
                subtitle={candidate.description || candidate.counterparty}
                value={formatMoney(candidate.amountMinor)}
                actionIcon="link"
                onPress={() => linkCandidate.run(candidate.transactionId)}
              >
                <AppText variant="caption" color={warning ? 'warning' : 'success'}>
                  {warning ?? t('payments.link.unmatched')}
                </AppText>
              </ListRow>
            );
          })}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
