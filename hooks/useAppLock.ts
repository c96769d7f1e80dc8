import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { AppState, BackHandler, Keyboard } from 'react-native';
import { requestUnlock } from '@/services/appLock';
import { runInBackground } from '@/services/runInBackground';
import { useLockStore } from '@/store/lockStore';
import { useAction } from './useAction';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useDependencies } from './useDependencies';
import { useSettings } from './useSettings';

/** Long enough to copy a payment detail into a bank's app and come back. */
const LOCK_TIMEOUT_MS = 60_000;

export function useAppLock() {
  const dependencies = useDependencies();
  const { clock } = dependencies;
  const { appLock } = useSettings();
  const [isLocked, setIsLocked] = useState(appLock);
  const [isActive, setIsActive] = useState(true);
  // iOS also mounts the app for its background task, when no prompt can be shown.
  const [hasBeenOpened, setHasBeenOpened] = useState(AppState.currentState !== 'background');
  const isContentHidden = appLock && (isLocked || !isActive);

  const unlockApp = useAction(async () => {
    if (await requestUnlock(dependencies)) setIsLocked(false);
  }).run;
  const promptForUnlock = useEffectEvent(unlockApp);

  // The button would otherwise close the screens under the lock.
  useAndroidBackButton(isLocked ? BackHandler.exitApp : undefined);

  useLayoutEffect(() => useLockStore.setState({ isContentHidden }), [isContentHidden]);

  useEffect(() => {
    if (!isLocked || !hasBeenOpened) return;
    Keyboard.dismiss();
    void promptForUnlock();
  }, [isLocked, hasBeenOpened]);

  useEffect(() => {
    runInBackground(dependencies, dependencies.appSwitcher.setPreviewHidden(appLock));
  }, [appLock, dependencies]);

  useEffect(() => {
    let backgroundTime: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      const now = clock.getNow().getTime();
      setIsActive(state === 'active');
      if (state === 'active') setHasBeenOpened(true);
      if (state === 'background') backgroundTime ??= now;
      if (state !== 'active' || backgroundTime === undefined) return;
      // A clock that was set back must not extend the timeout.
      if (appLock && (now < backgroundTime || now - backgroundTime >= LOCK_TIMEOUT_MS)) setIsLocked(true);
      backgroundTime = undefined;
    });
    return () => subscription.remove();
  }, [appLock, clock]);

  return { isLocked, isContentHidden, unlockApp };
}
