// The recovery file is a second encrypted copy of what an import cannot bring back. It exists from the first
// save on, so it also tells a lost database from a new installation.
import * as v from 'valibot';
import { hasLocalPassword } from '../../domain/credential/passwords';
import { compareText } from '../../domain/text';
import { vaultSchema, type Vault } from '../../domain/vault/vault';
import {
  buildAssociatedData,
  decryptText,
  FORMAT_VERSION,
  parseJson,
  type StoragePorts,
  versionSchema,
} from './storedFormat';

/** The text of the recovery file from the start of an erase until its end. */
export const ERASE_MARKER = 'erase';

const ASSOCIATED_DATA = buildAssociatedData(FORMAT_VERSION, 'recovery');

const fileSchema = v.object({ version: v.number(), data: v.string() });

const recoveryDataSchema = v.pick(vaultSchema, ['credentials', 'generatorHistory', 'isLockEnabled']);

export type RecoveryData = v.InferOutput<typeof recoveryDataSchema>;

export function selectRecoveryData({ credentials, generatorHistory, isLockEnabled }: Vault): RecoveryData {
  return { credentials: credentials.filter(hasLocalPassword), generatorHistory, isLockEnabled };
}

/** Compares by object identity, which is cheap enough for every save. */
export function isRecoveryDataIdentical(left: RecoveryData, right: RecoveryData): boolean {
  return (
    left.generatorHistory === right.generatorHistory &&
    left.isLockEnabled === right.isLockEnabled &&
    left.credentials.length === right.credentials.length &&
    left.credentials.every((credential, index) => credential === right.credentials[index])
  );
}

/** Compares by value. Both must be output of the schema, which fixes the order of their fields. */
export function isRecoveryDataEqual(left: RecoveryData, right: RecoveryData): boolean {
  const serializeData = ({ credentials, ...settings }: RecoveryData): string =>
    JSON.stringify([settings, [...credentials].sort((first, second) => compareText(first.id, second.id))]);
  return serializeData(left) === serializeData(right);
}

export async function writeRecoveryData(
  { cryptoProvider, recoveryFile }: StoragePorts,
  encryptionKey: string,
  recoveryData: RecoveryData,
): Promise<void> {
  const data = await cryptoProvider.encrypt(JSON.stringify(recoveryData), encryptionKey, ASSOCIATED_DATA);
  await recoveryFile.writeText(JSON.stringify({ version: FORMAT_VERSION, data }));
}

/** Resolves to null when `fileText` is damaged or was encrypted with another key, as on another phone. */
export async function decryptRecoveryData(
  { cryptoProvider }: StoragePorts,
  encryptionKey: string,
  fileText: string,
): Promise<RecoveryData | 'newerFormat' | null> {
  try {
    if (parseJson(versionSchema, fileText).version > FORMAT_VERSION) return 'newerFormat';
    const { data } = parseJson(fileSchema, fileText);
    return parseJson(
      recoveryDataSchema,
      await decryptText(cryptoProvider, data, encryptionKey, ASSOCIATED_DATA),
    );
  } catch {
    return null;
  }
}

/** Returns `remainingVault`, which lacks lost rows, with the credentials that only `recoveryData` still has. */
export function recoverVault(remainingVault: Vault, recoveryData: RecoveryData | null): Vault {
  const remainingIds = new Set(remainingVault.credentials.map(({ id }) => id));
  const recoveredCredentials = (recoveryData?.credentials ?? []).filter(({ id }) => !remainingIds.has(id));
  return {
    ...remainingVault,
    credentials: [...remainingVault.credentials, ...recoveredCredentials],
    dataLoss: { isTotal: remainingIds.size === 0, hasRecoveryData: recoveryData !== null },
  };
}
