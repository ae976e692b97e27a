import type { FilePicker, FileSaver, PickResult } from '../../src/ports';

function createPickResult(file: File | undefined): PickResult {
  if (!file) return { kind: 'cancelled' };
  return {
    kind: 'picked',
    file: {
      name: file.name,
      uri: null,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    },
  };
}

export function createBrowserFilePicker(): FilePicker {
  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {
          type: 'file',
          accept: '.csv,.txt,.zip',
        });
        input.addEventListener('change', () => resolve(createPickResult(input.files?.[0])));
        input.addEventListener('cancel', () => resolve({ kind: 'cancelled' }));
        input.click();
      }),
    // A browser reads the user's file in place and makes no copy.
    deleteTemporaryFiles: () => Promise.resolve(),
    canAccessFile: () => Promise.resolve(false),
    deleteFile: () => Promise.resolve(false),
  };
}

export function createBrowserFileSaver(): FileSaver {
  return {
    async saveCsvFile(fileName, text) {
      const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      URL.revokeObjectURL(href);
      return { kind: 'saved', name: fileName, uri: null };
    },
  };
}
