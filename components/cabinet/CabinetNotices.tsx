import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCabinetCheck } from '@/hooks/cabinet/useCabinetCheck';
import { useKeyStatus } from '@/hooks/cabinet/useKeyStatus';
import type { CabinetOverview } from '@/services/cabinet/getCabinetOverview';
import { LoadingBlock } from '../ui/LoadingBlock';
import { Notice } from '../ui/Notice';
import { KeyExpiryNotice } from './KeyExpiryNotice';

interface Props {
  overview?: CabinetOverview;
}

/** What stands above the balances, or in their place until the first check succeeds. */
export function CabinetNotices({ overview }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRunning, errorMessage, startCheck } = useCabinetCheck();
  const canCheck = useKeyStatus().state === 'valid' && !isRunning;

  return (
    <>
      <KeyExpiryNotice />
      {overview?.groupMismatch && (
        <Notice
          tone="danger"
          title={t('cabinet.registration.mismatchTitle')}
          message={t('cabinet.registration.mismatchMessage', overview.groupMismatch)}
          action={{ label: t('cabinet.registration.mismatchAction'), onPress: () => navigation.navigate('TaxRegimes') }}
        />
      )}
      {canCheck && (errorMessage !== undefined || !overview) && (
        <Notice
          tone={errorMessage ? 'warning' : 'neutral'}
          icon="cloud-off"
          title={t(overview ? 'cabinet.balance.refreshFailed' : 'cabinet.balance.notFetchedTitle')}
          message={errorMessage ?? t('cabinet.balance.notFetchedMessage')}
          action={{ label: t(errorMessage ? 'common.retry' : 'cabinet.balance.fetchNow'), onPress: startCheck }}
        />
      )}
      {isRunning && !overview && <LoadingBlock />}
    </>
  );
}
