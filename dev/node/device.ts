import { randomBytes, randomUUID } from 'node:crypto';
import type { AuthenticationResult, DeviceDependencies, OutputFile, PickedFile } from '@/services/device';
import { createDevClock } from '../device/clock';
import { createKeyValueStore, createSecureStoreStandIn } from '../device/keyValueStore';
import type { DevStorage } from '../storage';

/** What a test sets before it acts, and what the app did to the phone. */
interface PhoneState {
  /** The result of the next file picker; undefined cancels it. */
  fileToPick?: { name: string; bytes: Uint8Array };
  openFiles: Set<PickedFile>;
  authenticationResult: AuthenticationResult;
  canOpenUrls: boolean;
  clipboardText: string;
  openedUrls: string[];
  sharedFiles: OutputFile[];
  printedPages: string[];
  isPreviewHidden: boolean;
  hapticCount: number;
  reviewRequestCount: number;
}

function openFile({ openFiles }: PhoneState, { name, bytes }: { name: string; bytes: Uint8Array }): PickedFile {
  const file: PickedFile = {
    name,
    content: {
      length: bytes.length,
      slice(startOffset, endOffset) {
        if (!openFiles.has(file)) throw new Error(`slice: the file name=${name} is closed`);
        return new Uint8Array(bytes.subarray(startOffset, endOffset));
      },
    },
    close: () => void openFiles.delete(file),
  };
  openFiles.add(file);
  return file;
}

/** A phone for tests and benchmarks. Its clock is frozen, and a rendered "PDF" is the HTML's bytes. */
export function createNodeDevice(storage: DevStorage) {
  const phone: PhoneState = {
    openFiles: new Set(),
    authenticationResult: 'confirmed',
    canOpenUrls: true,
    clipboardText: '',
    openedUrls: [],
    sharedFiles: [],
    printedPages: [],
    isPreviewHidden: false,
    hapticCount: 0,
    reviewRequestCount: 0,
  };

  const device = {
    appVersion: '1.0.0',
    logError: (error) => console.error(error),
    clock: createDevClock(storage, () => 0),
    random: { createId: randomUUID, getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)) },
    secureStore: createSecureStoreStandIn(storage),
    cache: createKeyValueStore(storage, 'cache'),
    files: {
      pickFile: async () => phone.fileToPick && openFile(phone, phone.fileToPick),
      shareFile: async (file) => void phone.sharedFiles.push(file),
    },
    printer: {
      renderPdf: async (html) => new Uint8Array(Buffer.from(html)),
      printHtml: async (html) => void phone.printedPages.push(html),
    },
    clipboard: {
      copyText: async (text) => void (phone.clipboardText = text),
      readText: async () => phone.clipboardText,
    },
    links: {
      async openUrl(url) {
        if (phone.canOpenUrls) phone.openedUrls.push(url);
        return phone.canOpenUrls;
      },
    },
    haptics: { signalSuccess: () => void (phone.hapticCount += 1) },
    biometrics: { authenticateUser: async () => phone.authenticationResult },
    appSwitcher: { setPreviewHidden: async (isHidden) => void (phone.isPreviewHidden = isHidden) },
    storeReview: { requestReview: async () => void (phone.reviewRequestCount += 1) },
  } satisfies DeviceDependencies;

  return { device, phone };
}
