/** Every interface through which the app reaches the device. Entry points supply the implementations. */
export interface Adapters {
  appLifecycle: AppLifecycle;
  authenticator: Authenticator;
  breachSource: BreachSource;
  clipboard: Clipboard;
  clock: Clock;
  cryptoProvider: CryptoProvider;
  filePicker: FilePicker;
  fileSaver: FileSaver;
  haptics: Haptics;
  keyStore: KeyStore;
  networkMonitor: NetworkMonitor;
  recoveryFile: RecoveryFile;
  screenPrivacy: ScreenPrivacy;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  urlOpener: UrlOpener;
}

/**
 * `background` and `foreground` bracket the time in another app. `focus` fires when the window gains input
 * focus, which Android requires for reading the clipboard and grants after `foreground`.
 */
export type LifecycleEvent = 'background' | 'foreground' | 'focus';

export interface AppLifecycle {
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (event: LifecycleEvent) => void): () => void;
}

/** `unavailable` means that the device has no screen lock. */
export type AuthenticationResult = 'succeeded' | 'cancelled' | 'failed' | 'unavailable';

export interface Authenticator {
  /** Resolves to false only when the device reports no passcode and no biometrics. Never rejects. */
  hasScreenLock(): Promise<boolean>;
  /** Never rejects. A prompt started in the background may not settle until the next call cancels it. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export const MAX_CONCURRENT_RANGE_REQUESTS = 4;

/**
 * `failed` is final: the source has exhausted its retries, or the response was not a range. For `retryAfterMs`
 * the source sends no request for any prefix.
 */
export type RangeResult =
  { kind: 'fetched'; body: string } | { kind: 'failed'; retryAfterMs: number } | { kind: 'cancelled' };

export interface BreachSource {
  /** Fetches the `SUFFIX:COUNT` lines for a `prefix` of 5 uppercase hexadecimal characters. */
  fetchRange(prefix: string, signal: AbortSignal): Promise<RangeResult>;
}

export interface Clipboard {
  /** True where the system removes the text at `expiresAt` (iOS). Reading can prompt the user there. */
  hasSystemExpiry: boolean;
  /** Writes sensitive, device-local text. `expiresAt` is in epoch milliseconds. Rejects on failure. */
  writeText(text: string, expiresAt: number): Promise<void>;
  /** Resolves to '' when the clipboard is empty and also when it cannot be read. Never rejects. */
  readText(): Promise<string>;
  /** Rejects on failure. */
  clear(): Promise<void>;
}

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can move it in either direction. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin. Never decreases, but may pause while the device sleeps. */
  getMonotonicTime(): number;
  /** Calls `callback` once after `delayMs`. Returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
  /** Resolves in a later task, so that input and rendering can run. */
  yieldToEventLoop(): Promise<void>;
}

export interface CryptoProvider {
  /** Returns a uniformly distributed integer in [0, 2^32) from a cryptographically secure source. */
  getRandomUint32(): number;
  /** Returns a random UUID. */
  createId(): string;
  /** Resolves to the uppercase hexadecimal SHA-1 of the UTF-8 bytes of `text`. */
  computeSha1(text: string): Promise<string>;
  /** Resolves to a new AES-256 key in base64. */
  generateKey(): Promise<string>;
  /** AES-256-GCM with a fresh nonce. Resolves to base64 of the 12-byte nonce, ciphertext and 16-byte tag. */
  encrypt(plaintext: string, key: string, associatedData: string): Promise<string>;
  /** Reverses `encrypt`. Rejects when the authentication tag does not verify. */
  decrypt(ciphertext: string, key: string, associatedData: string): Promise<string>;
}

export interface PickedFile {
  name: string;
  /** Of the user's own file. Null when the picker provides only a copy. */
  uri: string | null;
  byteCount: number;
  /** Rejects when the file cannot be read. */
  readBytes(): Promise<Uint8Array>;
}

export type PickResult = { kind: 'picked'; file: PickedFile } | { kind: 'cancelled' } | { kind: 'failed' };

export interface FilePicker {
  /** Opens the system picker for CSV, text and ZIP files. Never rejects. */
  pickFile(): Promise<PickResult>;
  /** Deletes every copy that the picker made, never the user's own file. Rejects on failure. */
  deleteTemporaryFiles(): Promise<void>;
  /** True while the app has access to the picked or saved file at `uri`. Never rejects. */
  canAccessFile(uri: string): Promise<boolean>;
  /** Deletes the picked or saved file at `uri`. Resolves to false when it may remain, and never rejects. */
  deleteFile(uri: string): Promise<boolean>;
}

/** `name` differs from the requested one when that was in use. `uri` is null when the app's access has ended. */
export type FileSaveResult =
  { kind: 'saved'; name: string; uri: string | null } | { kind: 'cancelled' } | { kind: 'failed' };

export interface FileSaver {
  /** Writes `text` as UTF-8 in a directory that the user picks. Never overwrites a file and never rejects. */
  saveCsvFile(fileName: string, text: string): Promise<FileSaveResult>;
}

export interface Haptics {
  playLightImpact(): void;
  playSuccess(): void;
}

/** Holds the one encryption key. Every method rejects when the keystore fails. */
export interface KeyStore {
  getKey(): Promise<string | null>;
  setKey(key: string): Promise<void>;
  deleteKey(): Promise<void>;
}

/**
 * Every method rejects when the storage fails. Only `setItem` is atomic, and on iOS not when it replaces a
 * value above 1,024 characters with one that is not.
 */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  setItems(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}

export interface NetworkMonitor {
  /** Reads the device's own network state, with no request. An unknown state is online. Never rejects. */
  isOnline(): Promise<boolean>;
}

/** One private file, apart from `KeyValueStorage`. Every method rejects when the file system fails. */
export interface RecoveryFile {
  /** Resolves to null when there is no file. */
  readText(): Promise<string | null>;
  /** Replaces an existing text atomically. An interrupted first write can leave part of `text`. */
  writeText(text: string): Promise<void>;
  deleteFile(): Promise<void>;
}

export interface ScreenPrivacy {
  /** Hides the app's content from the app switcher and, on Android, from screenshots. */
  enableProtection(): Promise<void>;
}

export interface SplashScreen {
  hide(): void;
}

export interface UrlOpener {
  /** Opens `url` in the browser. Resolves to false when no app accepted it. Never rejects. */
  openUrl(url: string): Promise<boolean>;
}
