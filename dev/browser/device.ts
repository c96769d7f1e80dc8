import { getDocumentAsync } from 'expo-document-picker';
import { device as phoneDevice } from '@/platform/device';
import type { AuthenticationResult, DeviceDependencies, Files, Printer } from '@/services/device';
import { createDevClock } from '../device/clock';
import { createSecureStoreStandIn } from '../device/keyValueStore';
import type { DevStorage } from '../storage';

export const BIOMETRICS_RESULT_KEY = 'biometrics.result';

/** A browser cannot render a PDF, so the "PDF" is the HTML that a phone would print, and downloads as such. */
const printer: Printer = {
  renderPdf: async (html) => new TextEncoder().encode(html),
  printHtml: async (html) =>
    void window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }))),
};

const files: Files = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    return file && { name: file.name, content: new Uint8Array(await file.arrayBuffer()), close: () => {} };
  },
  async shareFile({ name, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
    link.download = name.replace(/\.pdf$/, '.html');
    link.click();
  },
};

/** The phone's adapters, with stand-ins for those that do not work in a browser. */
export function createBrowserDevice(storage: DevStorage) {
  return {
    ...phoneDevice,
    logError: console.error,
    clock: createDevClock(storage, Date.now),
    secureStore: createSecureStoreStandIn(storage),
    files,
    printer,
    haptics: { signalSuccess: () => console.info('Haptic: success') },
    biometrics: {
      // The result applies to one prompt; a lasting refusal would lock the dev menu away too.
      async authenticateUser() {
        const result = storage.readValue<AuthenticationResult>(BIOMETRICS_RESULT_KEY, 'confirmed');
        storage.writeValue(BIOMETRICS_RESULT_KEY, 'confirmed');
        return result;
      },
    },
    storeReview: { requestReview: async () => console.info('Rating prompt requested') },
  } satisfies DeviceDependencies;
}
