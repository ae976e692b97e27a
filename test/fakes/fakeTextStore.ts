export interface FailureControls {
  failReads(): void;
  /** Also fails a deletion. */
  failWrites(): void;
  /** Ends every injected failure. */
  restore(): void;
}

interface FakeTextStore {
  readText(): Promise<string | null>;
  /** Null deletes the text. */
  writeText(text: string | null): Promise<void>;
  /** Returns the text, also while a failure is injected. */
  getText(): string | null;
  failureControls: FailureControls;
}

/** Holds one text. `storeName` appears in the injected errors. */
export function createFakeTextStore(storeName: string): FakeTextStore {
  let storedText: string | null = null;
  let canRead = true;
  let canWrite = true;

  return {
    async readText() {
      if (!canRead) throw new Error(`Injected ${storeName} read failure`);
      return storedText;
    },
    async writeText(text) {
      if (!canWrite) throw new Error(`Injected ${storeName} write failure`);
      storedText = text;
    },
    getText: () => storedText,
    failureControls: {
      failReads() {
        canRead = false;
      },
      failWrites() {
        canWrite = false;
      },
      restore() {
        canRead = true;
        canWrite = true;
      },
    },
  };
}
