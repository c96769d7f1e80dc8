import { FREELANCER } from '@/dev/demo/profiles';
import type { Session } from '../session';

export async function runFlow({ t, captureScreen, pressControl, fillField }: Session): Promise<void> {
  await captureScreen('onboarding-welcome');
  await pressControl(t('onboarding.welcome.acknowledge'), 'checkbox');
  await pressControl(t('common.next'));
  await captureScreen('onboarding-privacy');
  await pressControl(t('common.next'));

  await fillField(t('profile.fields.name'), FREELANCER.name);
  await fillField(t('profile.fields.taxId'), '1234567890');
  await pressControl(t('common.next'));
  await captureScreen('onboarding-identity-error');
  await fillField(t('profile.fields.taxId'), FREELANCER.taxId);
  await pressControl(t('common.next'));

  await fillField(t('profile.fields.regDate'), '14032019');
  await captureScreen('onboarding-registration');
  await pressControl(t('common.next'));
  await captureScreen('onboarding-group');
  await pressControl(t('profile.create'));
  await captureScreen('home-empty');
}
