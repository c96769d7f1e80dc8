import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { DependenciesContext } from '@/hooks/useDependencies';
import type { AppDependencies } from '@/services/dependencies';
import { StartupErrorScreen } from './StartupErrorScreen';

export interface StartupProps {
  loadDependencies: () => Promise<AppDependencies>;
  /** Called only after the user confirms that a database which cannot be opened should go. */
  eraseDatabase: () => Promise<void>;
  children?: ReactNode;
}

type StartupResult = { dependencies: AppDependencies } | { error: unknown };

function toStartupResult(attempt: Promise<AppDependencies>): Promise<StartupResult> {
  return attempt.then(
    (dependencies) => ({ dependencies }),
    (error: unknown) => ({ error }),
  );
}

/** Renders its children once storage is open. The splash screen stays up until then. */
export function StartupGate({ loadDependencies, eraseDatabase, children }: StartupProps) {
  const [result, setResult] = useState<StartupResult>();

  useEffect(() => {
    void toStartupResult(loadDependencies()).then(setResult);
  }, [loadDependencies]);

  useEffect(() => {
    if (result) SplashScreen.hide();
  }, [result]);

  if (!result) return null;
  if ('dependencies' in result)
    return <DependenciesContext value={result.dependencies}>{children}</DependenciesContext>;
  return (
    <StartupErrorScreen
      error={result.error}
      onRetry={() => toStartupResult(loadDependencies()).then(setResult)}
      onErase={() => toStartupResult(eraseDatabase().then(loadDependencies)).then(setResult)}
    />
  );
}
