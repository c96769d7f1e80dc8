import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { paymentSchema } from '@/domain/payments/paymentForms';
import { buildPurpose } from '@/domain/payments/purpose';
import type { TaxObligation } from '@/domain/payments/types';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getRecipient } from '@/services/payments/recipients';
import { capitalizeText, formatAmountInput, formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { FormField } from '../ui/FormField';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SheetScreen } from '../ui/SheetScreen';
import { BankButtons } from './BankButtons';
import { BudgetFormFields } from './BudgetFormFields';
import { HowCalculatedRow } from './HowCalculatedRow';
import { PaymentDetails } from './PaymentDetails';
import { PaymentQrCard } from './PaymentQrCard';
import { PayNotices } from './PayNotices';
import { RecipientPrompt } from './RecipientPrompt';

interface Props {
  obligation: TaxObligation;
}

export function PaySheet({ obligation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle, getPeriodName, getDeadlineText } = useObligationText();
  const { id: obligationId, kind, paidMinor, remainingMinor } = obligation;
  const recipient = useDataQuery(getRecipient, useActiveProfile().id, kind);

  // The field follows the remainder, which a sync can change, until the user edits it.
  const { control } = useForm({
    resolver: zodResolver(paymentSchema),
    mode: 'onChange',
    values: { amountMinor: remainingMinor > 0 ? formatAmountInput(remainingMinor) : '' },
    resetOptions: { keepDirtyValues: true },
  });
  const amount = paymentSchema.safeParse(useWatch({ control })).data;
  const isReady = recipient?.status === 'ready';
  const order = isReady && amount ? { ...recipient, ...amount, purpose: buildPurpose(kind, obligation) } : undefined;
  const paidHint = t('payments.pay.alreadyPaid', {
    paid: formatMoney(paidMinor),
    total: formatMoney(obligation.amountMinor),
  });
  const openSettlement = () => navigation.navigate('Settlement', { obligationId }, { pop: true });

  return (
    <SheetScreen
      title={getTitle(obligation)}
      subtitle={capitalizeText(`${getPeriodName(obligation)} · ${getDeadlineText(obligation)}`)}
      footer={order && <BankButtons order={order} />}
      isFullHeight={isReady}
    >
      <FormField
        control={control}
        name="amountMinor"
        label={t('payments.pay.amount')}
        hint={paidMinor > 0 ? paidHint : undefined}
        placeholder={formatAmountInput(0)}
        keyboardType="decimal-pad"
        suffix="₴"
        isProminent
      />
      <PayNotices obligation={obligation} onOpenSettlement={openSettlement} />
      {!isReady && <RecipientPrompt kind={kind} recipient={recipient} />}
      {isReady && !order && <Notice message={t('payments.pay.amountNeeded')} />}
      {isReady && order && (
        <>
          <PaymentQrCard order={order} />
          <PaymentDetails order={order} account={recipient} />
          <BudgetFormFields obligation={obligation} />
        </>
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="check-square" size="medium" />}
          title={t('payments.pay.settlement')}
          subtitle={t('payments.pay.settlementHint')}
          onPress={openSettlement}
        />
        <HowCalculatedRow obligationId={obligationId} />
      </RowGroup>
      <AppText variant="note" color="muted" align="center">
        {t('payments.pay.disclaimer')}
      </AppText>
    </SheetScreen>
  );
}
