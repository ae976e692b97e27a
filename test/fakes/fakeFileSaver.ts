import type { FileSaver, FileSaveResult } from '../../src/ports';

interface SavedFile {
  fileName: string;
  text: string;
}

export interface FakeFileSaver extends FileSaver {
  /** Sets the result of every later save. The initial result is `saved`. */
  setResult(result: FileSaveResult['kind']): void;
  getSavedFiles(): SavedFile[];
}

export function createFakeFileSaver(): FakeFileSaver {
  const savedFiles: SavedFile[] = [];
  let saveResult: FileSaveResult['kind'] = 'saved';

  return {
    async saveCsvFile(fileName, text) {
      if (saveResult !== 'saved') return { kind: saveResult };
      savedFiles.push({ fileName, text });
      return { kind: 'saved', name: fileName, uri: null };
    },
    setResult(result) {
      saveResult = result;
    },
    getSavedFiles: () => [...savedFiles],
  };
}
