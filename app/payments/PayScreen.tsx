import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AllocationList } from '@/components/payments/AllocationList';
import { MissingObligationCard } from '@/components/payments/MissingObligationCard';
import { PaySheet } from '@/components/payments/PaySheet';
import { MessageCard } from '@/components/ui/MessageCard';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { isTaxKind } from '@/domain/tax/kinds';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { trackEvent } from '@/services/analytics/trackEvent';
import { findObligation } from '@/services/payments/getObligations';
import { capitalizeText } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';

export function PayScreen({ route }: ScreenProps<{ obligationId: string }>) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { getTitle, getPeriodName } = useObligationText();
  const obligation = useDataQuery(findObligation, useActiveProfile().id, route.params.obligationId);

  useEffect(() => trackEvent(dependencies, 'payOpened'), [dependencies]);

  if (!obligation || !isTaxKind(obligation.kind)) {
    return (
      <SheetScreen title={t('payments.pay.title')}>
        <MissingObligationCard />
      </SheetScreen>
    );
  }

  if (obligation.status === 'paid') {
    return (
      <SheetScreen title={getTitle(obligation)} subtitle={capitalizeText(getPeriodName(obligation))}>
        <MessageCard
          icon="check"
          tone="success"
          title={t(obligation.paidMinor > 0 ? 'payments.pay.paid' : 'tax.status.nothingToPay')}
        />
        <AllocationList obligation={obligation} />
      </SheetScreen>
    );
  }

  // The key discards an edited amount when a reminder opens another obligation in this sheet.
  return <PaySheet key={obligation.id} obligation={{ ...obligation, kind: obligation.kind }} />;
}
