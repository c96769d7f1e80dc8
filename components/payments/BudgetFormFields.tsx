import { useTranslation } from 'react-i18next';
import { BUDGET_CODES } from '@/domain/payments/budgetCodes';
import { formatPurposePeriod, PAYMENT_TYPE_CODE } from '@/domain/payments/purpose';
import type { TaxObligation } from '@/domain/payments/types';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { CopyRow } from './CopyRow';

interface Props {
  obligation: TaxObligation;
}

/** The fields of a bank's budget payment form that the QR code and the links cannot carry. */
export function BudgetFormFields({ obligation }: Props) {
  const { t } = useTranslation();
  const { taxId } = useActiveProfile();

  return (
    <Section title={t('payments.pay.budgetFields')}>
      <RowGroup>
        <CopyRow label={t('payments.fields.taxId')} value={taxId} />
        <CopyRow label={t('payments.fields.paymentTypeCode')} value={PAYMENT_TYPE_CODE} />
        <CopyRow label={t('payments.fields.budgetCode')} value={BUDGET_CODES[obligation.kind]} />
        <CopyRow label={t('payments.fields.period')} value={formatPurposePeriod(obligation)} />
      </RowGroup>
      <AppText variant="note" color="muted">
        {t('payments.pay.budgetFieldsHint')}
      </AppText>
    </Section>
  );
}
