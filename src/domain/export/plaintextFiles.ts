import * as v from 'valibot';

/** An unencrypted file of passwords outside the app, remembered until the user says that it is gone. */
export const plaintextFileSchema = v.object({
  /** `imported`: another program's export. `saved`: written by this app, on this phone or another. */
  kind: v.picklist(['imported', 'saved']),
  name: v.string(),
  /** Null when the platform gives the app no handle to the user's own file. */
  uri: v.nullable(v.string()),
});

export type PlaintextFile = v.InferOutput<typeof plaintextFileSchema>;

export function removePlaintextFile(files: readonly PlaintextFile[], file: PlaintextFile): PlaintextFile[] {
  return files.filter(({ name, uri }) => name !== file.name || uri !== file.uri);
}

/** Returns `files` with `file` first, and once. */
export function addPlaintextFile(files: readonly PlaintextFile[], file: PlaintextFile): PlaintextFile[] {
  return [file, ...removePlaintextFile(files, file)];
}
