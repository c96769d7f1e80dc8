import { AppError } from '@/domain/errors';
import { i18n } from '@/locales/i18n';
import type { CoreDependencies } from './dependencies';
import { updateSettings } from './settings';

/**
 * Resolves to true when the user may see the app. A phone whose passcode has been removed passes:
 * removing it took the passcode, and nothing is left to ask for.
 */
export async function requestUnlock({ biometrics }: CoreDependencies): Promise<boolean> {
  return (await biometrics.authenticateUser(i18n.t('settings.lock.prompt'))) !== 'cancelled';
}

/** Both turning the lock on and turning it off take the user's confirmation. */
export async function setAppLock(dependencies: CoreDependencies, appLock: boolean): Promise<void> {
  const result = await dependencies.biometrics.authenticateUser(i18n.t('settings.lock.prompt'));
  if (result === 'unavailable' && appLock) {
    throw new AppError('settings.errors.noPasscode', 'setAppLock: the device has no passcode or biometrics');
  }
  if (result !== 'cancelled') updateSettings(dependencies, { appLock });
}
