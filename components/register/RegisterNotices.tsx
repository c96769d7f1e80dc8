import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CashRegister, Shift } from '@/domain/register/types';
import { useAction } from '@/hooks/useAction';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { dismissRejectedReceipt, dismissRenumberedShift } from '@/services/register/setup';
import { getKeyStatus } from '@/services/signature/signatureKey';
import { formatMoney } from '@/utils/format';
import { Notice } from '../ui/Notice';
import { TestModeNotice } from './TestModeNotice';

interface Props {
  register: CashRegister;
  shift?: Shift;
}

export function RegisterNotices({ register, shift }: Props) {
  const { profileId, isTestMode, rejectedReceipt, renumberedShiftId } = register;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const keyState = useDataQuery(getKeyStatus, profileId).state;
  const dismissAction = useAction(() => dismissRejectedReceipt(dependencies, profileId));
  const showReceiptsAction = useAction((shiftId: string) => {
    dismissRenumberedShift(dependencies, profileId);
    navigation.navigate('ShiftReceipts', { shiftId });
  });

  return (
    <>
      {keyState !== 'valid' && (
        <Notice
          tone="danger"
          icon="key"
          message={t(`register.key.${keyState}`)}
          action={{ label: t('register.setup.addKey'), onPress: () => navigation.navigate('SignatureKey') }}
        />
      )}
      {rejectedReceipt && (
        <Notice
          tone="danger"
          message={t('register.rejected.message', { amount: formatMoney(rejectedReceipt.totalMinor) })}
          action={{ label: t('register.rejected.dismiss'), onPress: dismissAction.run }}
        />
      )}
      {renumberedShiftId !== null && (
        <Notice
          tone="warning"
          title={t('register.renumbered.title')}
          message={t('register.renumbered.message')}
          action={{
            label: t('register.renumbered.showReceipts'),
            onPress: () => showReceiptsAction.run(renumberedShiftId),
          }}
        />
      )}
      {(shift?.isTest ?? isTestMode) && <TestModeNotice />}
    </>
  );
}
