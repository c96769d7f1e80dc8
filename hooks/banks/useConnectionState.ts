import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import type { ConnectionSummary } from '@/services/banks/listSources';
import { translateErrorCode } from '@/utils/errorMessages';
import { useAction } from '../useAction';
import { useDateFormats } from '../useDateFormats';
import { useStartSync } from './useStartSync';

interface ConnectionState {
  /** Why no new rows arrive. */
  problem?: { tone: Tone; message: string };
  /** What resolves the problem, or a sync when there is none. */
  action: { label: string; onPress: () => void };
}

export function useConnectionState(connection: ConnectionSummary): ConnectionState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useDateFormats();
  const { run: startSync } = useAction(useStartSync());
  const { id: connectionId, provider, errorCode, retryAt } = connection;

  if (connection.status === 'revoked') {
    const isRestricted = errorCode === 'banks.errors.accessRestricted';
    return {
      problem: { tone: 'danger', message: t(isRestricted ? errorCode : 'banks.problems.revoked') },
      action: {
        label: t('banks.actions.enterToken'),
        onPress: () => navigation.navigate('ConnectBank', { provider, connectionId }),
      },
    };
  }
  if (!connection.hasChosenAccounts) {
    return {
      problem: { tone: 'warning', message: t('banks.problems.noAccounts') },
      action: {
        label: t('banks.actions.chooseAccounts'),
        onPress: () => navigation.navigate('BankAccounts', { connectionId }),
      },
    };
  }
  if (errorCode && retryAt) {
    const message = `${translateErrorCode(t, errorCode)} ${t('banks.problems.retry', { time: formatTime(retryAt) })}`;
    return {
      problem: { tone: 'warning', message },
      action: { label: t('banks.actions.retryNow'), onPress: () => startSync(connectionId) },
    };
  }
  return { action: { label: t('banks.actions.syncNow'), onPress: () => startSync(connectionId) } };
}
