import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { logUnexpectedError } from '@/services/logUnexpectedError';
import { getErrorMessage } from '@/utils/errorMessages';
import { useDependencies } from './useDependencies';
import { useFeedback } from './useFeedback';

interface ActionOptions {
  /** Shown as a toast, with a haptic. */
  successMessage?: string;
  /** With `inline`, the caller renders `errorMessage` and no toast is shown. */
  errorDisplay?: 'toast' | 'inline';
}

interface ActionState {
  status: 'idle' | 'running' | 'succeeded' | 'failed';
  error?: unknown;
}

/** Wraps what a button does: ignores a second tap while it runs, and shows a failure in the user's words. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  { successMessage, errorDisplay = 'toast' }: ActionOptions = {},
) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { showSuccess, showError } = useFeedback();
  const [state, setState] = useState<ActionState>({ status: 'idle' });
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ status: 'running' });
    try {
      await action(...args);
      setState({ status: 'succeeded' });
      if (successMessage) showSuccess(successMessage);
    } catch (error) {
      setState({ status: 'failed', error });
      if (errorDisplay === 'toast') showError(error);
      logUnexpectedError(dependencies, error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    run,
    isRunning: state.status === 'running',
    hasSucceeded: state.status === 'succeeded',
    error: state.error,
    errorMessage: state.status === 'failed' ? getErrorMessage(t, state.error) : undefined,
  };
}
