import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PrintoutActions } from '@/components/register/PrintoutActions';
import { PrintoutCard } from '@/components/register/PrintoutCard';
import { ReceiptFooter } from '@/components/register/ReceiptFooter';
import { ReceiptSummary } from '@/components/register/ReceiptSummary';
import { TestModeNotice } from '@/components/register/TestModeNotice';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { MessageCard } from '@/components/ui/MessageCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { getRefundableQuantities } from '@/domain/register/refunds';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getReceiptDetails } from '@/services/register/queries';
import { buildReceiptPrintout } from '@/services/register/receiptPrintout';
import type { ScreenProps } from '../navigation/screenRegistry';

export function ReceiptScreen({ route }: ScreenProps<{ receiptId: string; isNew?: boolean }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { receiptId, isNew } = route.params;
  const details = useDataQuery(getReceiptDetails, receiptId);

  if (!details) {
    return (
      <Screen title={t('register.receipt.title')}>
        <MessageCard
          icon="x-circle"
          tone="danger"
          title={t('register.rejected.title')}
          message={t('register.rejected.hint')}
        >
          <Button
            label={t('register.rejected.openRegister')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Register' }, { pop: true })}
          />
        </MessageCard>
      </Screen>
    );
  }

  const { receipt, refunds, shift } = details;
  const printout = buildReceiptPrintout(details);
  const isRefundable =
    printout && receipt.kind === 'sale' && getRefundableQuantities(receipt, refunds).some((qty) => qty > 0);
  const footer = (isNew || isRefundable) && (
    <>
      <ReceiptFooter receipt={receipt} isNew={isNew} />
      {isNew && <DoubleTapGuard />}
    </>
  );

  return (
    <Screen
      title={t('register.receipt.title')}
      subtitle={t(`register.kinds.${receipt.kind}`)}
      actions={printout && <PrintoutActions printout={printout} />}
      footer={footer}
    >
      {shift.isTest && <TestModeNotice />}
      {receipt.replacedFiscalNos.length > 0 && (
        <Notice
          tone="warning"
          message={t('register.renumbered.hint', { numbers: receipt.replacedFiscalNos.join(', ') })}
        />
      )}
      <ReceiptSummary receipt={receipt} refunds={refunds} isTest={shift.isTest} />
      {printout && <PrintoutCard printout={printout} />}
    </Screen>
  );
}
