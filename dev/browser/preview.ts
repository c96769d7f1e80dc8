import { navigationRef } from '@/app/navigation/navigationRef';
import type { IsoDate } from '@/domain/dates';
import type { Language } from '@/domain/settings';
import { refreshReminders } from '@/hooks/reminders/useReminders';
import { changeLanguage } from '@/services/settings';
import { createEmulatorOverrides } from '../account/emulatorOverrides';
import { loadDemo, type DemoName } from '../demo/loadDemo';
import { createNotifierStandIn } from '../device/notifier';
import { createEnvironment } from '../environment';
import { createDevStorage } from '../storage';
import { eraseBrowserDatabase, openBrowserDatabase } from './database';
import { createBrowserDevice } from './device';

const SAVE_DELAY_MS = 150;

/** The environment of the browser preview, with the controls that the dev menu and the screenshot flows use. */
export async function createPreview() {
  const storage = createDevStorage(localStorage);
  const device = createBrowserDevice(storage);
  const notifier = createNotifierStandIn(storage, device.clock);
  const { database, saveDatabase } = await openBrowserDatabase();
  const environment = await createEnvironment({
    database,
    device,
    notifier,
    storage,
    createOverrides: createEmulatorOverrides,
  });
  const { dependencies } = environment;

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  dependencies.dataChanges.subscribe(() => {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveDatabase, SAVE_DELAY_MS);
  });

  return {
    ...environment,
    notifier,
    navigationRef,
    async loadDemo(name: DemoName) {
      const profileId = await loadDemo(environment, name);
      notifier.setPermission(name === 'empty' ? 'undetermined' : 'granted');
      await refreshReminders(dependencies);
      return profileId;
    },
    setLanguage: (language: Language) => changeLanguage(dependencies, language),
    setDate(date: IsoDate) {
      device.clock.setDate(date);
      dependencies.dataChanges.notify();
    },
    async resetData() {
      await eraseBrowserDatabase();
      localStorage.clear();
      location.reload();
    },
  };
}

export type Preview = Awaited<ReturnType<typeof createPreview>>;

declare global {
  interface Window {
    preview: Preview;
  }
}
