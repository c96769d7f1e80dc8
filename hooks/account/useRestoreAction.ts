import { useTranslation } from 'react-i18next';
import { restoreSubscription } from '@/services/account/subscription';
import { useAction } from '../useAction';
import { useDependencies } from '../useDependencies';
import { useRunSignedIn } from './useRunSignedIn';

export function useRestoreAction() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const runSignedIn = useRunSignedIn();
  const { run, isRunning } = useAction(() => restoreSubscription(dependencies), {
    successMessage: t('account.paywall.activated'),
  });

  return { run: () => runSignedIn(run), isRunning };
}
