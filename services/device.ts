import type { ByteSource } from '@/domain/byteSource';

/** What the services need from the phone. `platform/` implements these; `dev/` has the stand-ins. */

export interface Clock {
  getNow(): Date;
  /** Resolves after `durationMs` on this clock. `sleep(0)` yields to the UI. */
  sleep(durationMs: number): Promise<void>;
}

export interface RandomSource {
  createId(): string;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Read on demand, so a large CSV is never in memory whole. */
  content: ByteSource;
  close(): void;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Files {
  /** Resolves to undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Opens the share sheet. No copy of the file stays on the phone. */
  shareFile(file: OutputFile): Promise<void>;
}

export interface Printer {
  /** `pageSize` is in points, 72 to the inch. */
  renderPdf(html: string, pageSize: { width: number; height: number }): Promise<Uint8Array>;
  printHtml(html: string): Promise<void>;
}

interface Clipboard {
  copyText(text: string): Promise<void>;
  readText(): Promise<string>;
}

interface Links {
  /** Resolves to false when nothing on the phone opens `url`. */
  openUrl(url: string): Promise<boolean>;
}

interface Haptics {
  signalSuccess(): void;
}

/** `unavailable`: the phone has neither biometrics nor a passcode. */
export type AuthenticationResult = 'confirmed' | 'cancelled' | 'unavailable';

export interface Biometrics {
  /** Asks for biometrics, with the device passcode as the alternative. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}

export interface AppSwitcher {
  setPreviewHidden(isHidden: boolean): Promise<void>;
}

interface StoreReview {
  requestReview(): Promise<void>;
}

export interface DeviceDependencies {
  appVersion: string;
  /** Records a defect in the phone's own log. Nothing is sent anywhere. */
  logError(error: unknown): void;
  clock: Clock;
  random: RandomSource;
  /** Secrets. Keys match `[\w.-]+`. */
  secureStore: KeyValueStore;
  /** Unencrypted: never tax data. */
  cache: KeyValueStore;
  files: Files;
  printer: Printer;
  clipboard: Clipboard;
  links: Links;
  haptics: Haptics;
  biometrics: Biometrics;
  appSwitcher: AppSwitcher;
  storeReview: StoreReview;
}
