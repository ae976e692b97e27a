import { existsSync } from 'node:fs';
import path from 'node:path';

/** A real browser on a fresh profile, with no network access. */
export interface Browser {
  version: string;
  /** Imports the CSV file at `filePath` as the app's steps say. */
  importPasswords(filePath: string): Promise<void>;
  /** Writes the browser's own export to `filePath`, which must not exist. */
  exportPasswords(filePath: string): Promise<void>;
  close(): Promise<void>;
}

/** Returns the path in the environment variable `variableName`, or else the first of `names` on PATH. */
export function findProgram(variableName: string, ...names: string[]): string {
  const candidatePaths = String(process.env.PATH)
    .split(path.delimiter)
    .flatMap((directory) => names.map((name) => path.join(directory, name)));
  const programPath = process.env[variableName] ?? candidatePaths.find(existsSync);
  if (!programPath) throw new Error(`${names[0]} is not on PATH; install it or set ${variableName}`);
  return programPath;
}
