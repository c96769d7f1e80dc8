import { useEffect, useRef } from 'react';
import { recordSuccess } from '@/services/ratingPrompt';
import { runInBackground } from '@/services/runInBackground';
import { useDependencies } from '../useDependencies';

/** Signals an acceptance that arrives while the user is watching, and counts it towards the rating prompt. */
export function useAcceptanceFeedback(isAccepted: boolean): void {
  const dependencies = useDependencies();
  const wasAcceptedRef = useRef(isAccepted);

  useEffect(() => {
    if (!isAccepted || wasAcceptedRef.current) return;
    wasAcceptedRef.current = true;
    dependencies.haptics.signalSuccess();
    runInBackground(dependencies, recordSuccess(dependencies));
  }, [dependencies, isAccepted]);
}
