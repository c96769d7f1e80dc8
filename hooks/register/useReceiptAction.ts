import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { trackEvent } from '@/services/analytics/trackEvent';
import type { AppDependencies } from '@/services/dependencies';
import type { ReceiptKey } from '@/services/register/issueReceipt';
import { useAction } from '../useAction';
import { useActiveProfile } from '../useActiveProfile';
import { useDependencies } from '../useDependencies';

/** Issues the one receipt of this screen, however often it is retried, and then replaces the screen with it. */
export function useReceiptAction<Input>(
  issueReceipt: (dependencies: AppDependencies, key: ReceiptKey, input: Input) => Promise<unknown>,
) {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const profileId = useActiveProfile().id;
  const [receiptId] = useState(() => dependencies.random.createId());

  const action = useAction(async (input: Input) => {
    await issueReceipt(dependencies, { profileId, receiptId }, input);
    dependencies.haptics.signalSuccess();
    trackEvent(dependencies, 'receiptIssued');
  });

  // Leaving would not cancel the receipt, and the cashier would enter it again.
  usePreventRemove(action.isRunning, () => {});

  // In an effect, so that the guards against leaving have already been released.
  useEffect(() => {
    if (action.hasSucceeded) navigation.dispatch(StackActions.replace('Receipt', { receiptId, isNew: true }));
  }, [action.hasSucceeded, navigation, receiptId]);

  return action;
}
