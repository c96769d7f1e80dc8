import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Receipt } from '@/domain/register/types';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getOpenShift } from '@/services/register/queries';
import { Button } from '../ui/Button';

interface Props {
  receipt: Receipt;
  /** The receipt has just been issued. */
  isNew?: boolean;
}

export function ReceiptFooter({ receipt, isNew }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShiftOpen = useDataQuery(getOpenShift, receipt.profileId) !== undefined;

  if (isNew && receipt.kind === 'sale') {
    return (
      <Button
        icon="plus"
        label={t('register.sale.title')}
        onPress={() => navigation.dispatch(StackActions.replace('NewReceipt'))}
      />
    );
  }
  if (isNew) {
    return (
      <Button
        label={t('common.done')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Register' }, { pop: true })}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      icon="corner-up-left"
      label={t(isShiftOpen ? 'register.refund.start' : 'register.refund.needsShift')}
      isDisabled={!isShiftOpen}
      onPress={() => navigation.navigate('Refund', { saleId: receipt.id })}
    />
  );
}
