import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CashRegister, Shift } from '@/domain/register/types';
import { useAction } from '@/hooks/useAction';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { dismissRejectedReceipt } from '@/services/register/setup';
import { getKeyStatus } from '@/services/signature/signatureKey';
import { formatMoney } from '@/utils/format';
import { Notice } from '../ui/Notice';
import { TestModeNotice } from './TestModeNotice';

interface Props {
  register: CashRegister;
  shift?: Shift;
}

export function RegisterNotices({ register: { profileId, isTestMode, rejectedReceipt }, shift }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const keyState = useDataQuery(getKeyStatus, profileId).state;
  const dismissAction = useAction(() => dismissRejectedReceipt(dependencies, profileId));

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
      {(shift?.isTest ?? isTestMode) && <TestModeNotice />}
    </>
  );
}
