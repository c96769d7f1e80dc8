import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CartEditor } from '@/components/register/CartEditor';
import { ProvidedCashField } from '@/components/register/ProvidedCashField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { FittedText } from '@/components/ui/FittedText';
import { Inline } from '@/components/ui/Inline';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { opacities } from '@/constants/theme';
import { sumBy } from '@/domain/collections';
import { parseProvidedCash } from '@/domain/register/forms';
import { calculateCost, roundCash } from '@/domain/register/receipts';
import { PAYMENT_METHODS, type CartItem, type PaymentMethod } from '@/domain/register/types';
import { useReceiptAction } from '@/hooks/register/useReceiptAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { getOpenShift, getRegister } from '@/services/register/queries';
import { issueSale } from '@/services/register/receipts';
import { formatMoney } from '@/utils/format';

const PAYMENT_ICONS = { cash: 'inbox', card: 'credit-card' } as const;

export function NewReceiptScreen() {
  const { t } = useTranslation();
  const profileId = useActiveProfile().id;
  const roundingStepMinor = useDataQuery(getRegister, profileId)?.roundingStepMinor ?? 1;
  const isTest = useDataQuery(getOpenShift, profileId)?.isTest;
  const [items, setItems] = useState<CartItem[]>([]);
  const [providedText, setProvidedText] = useState('');
  const [chosenPayment, setChosenPayment] = useState<PaymentMethod>();
  const [sheetCloseCount, setSheetCloseCount] = useState(0);
  const saleAction = useReceiptAction(issueSale);
  const isCompact = useIsCompactLayout();

  const subtotalMinor = sumBy(items, calculateCost);
  const cashTotalMinor = roundCash(subtotalMinor, roundingStepMinor);
  const { providedMinor, errorCode } = parseProvidedCash(providedText, cashTotalMinor);

  function completeSale(payment: PaymentMethod) {
    setChosenPayment(payment);
    void saleAction.run({ items, payment, providedMinor });
  }

  const footer = (
    <>
      <Inline accessible>
        <AppText variant="section">{t('register.total')}</AppText>
        <View style={styles.flexible}>
          <FittedText variant="title" align="right">
            {formatMoney(subtotalMinor)}
          </FittedText>
        </View>
      </Inline>
      {cashTotalMinor !== subtotalMinor && (
        <ValueRow label={t('register.sale.roundedTotal')} value={formatMoney(cashTotalMinor)} />
      )}
      <Inline>
        {PAYMENT_METHODS.map((payment) => (
          <Button
            key={payment}
            icon={isCompact ? undefined : PAYMENT_ICONS[payment]}
            label={t(`register.payments.${payment}`)}
            isLoading={saleAction.isRunning && payment === chosenPayment}
            isDisabled={items.length === 0 || saleAction.isRunning || (payment === 'cash' && errorCode !== undefined)}
            onPress={() => completeSale(payment)}
            style={styles.flexible}
          />
        ))}
      </Inline>
      {sheetCloseCount > 0 && <DoubleTapGuard key={sheetCloseCount} />}
    </>
  );

  return (
    <Screen
      title={t('register.sale.title')}
      subtitle={isTest ? t('register.testMode.title') : undefined}
      footer={footer}
    >
      <Stack gap="xl" style={saleAction.isRunning && styles.locked}>
        <CartEditor items={items} onChange={setItems} onSheetClose={() => setSheetCloseCount(sheetCloseCount + 1)} />
        {items.length > 0 && (
          <ProvidedCashField totalMinor={cashTotalMinor} text={providedText} onChangeText={setProvidedText} />
        )}
      </Stack>
      <DiscardGuard hasChanges={items.length > 0 && !saleAction.isRunning && !saleAction.hasSucceeded} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  locked: { pointerEvents: 'none', opacity: opacities.disabled },
});
