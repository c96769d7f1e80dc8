import { TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import type { Session } from './session';

export function installKey({ page }: Session, profileId: string) {
  return page.evaluate((id) => window.preview.cabinet.installTestKey(id), profileId);
}

export async function signDraft({ t, pressControl, fillField, captureScreen }: Session, screenshotName?: string) {
  await pressControl(t('reports.filing.sign'));
  await fillField(t('reports.sign.password'), TEST_KEY_PASSWORD);
  if (screenshotName) await captureScreen(screenshotName);
  await pressControl(t('reports.sign.confirm'));
}
