import { listRisks, type Findings } from '../audit/findings';
import { computeRiskScore } from '../audit/riskScore';
import {
  isChecked,
  isSetAside,
  type Credential,
  type LoginFields,
  type RefreshStatus,
  type Risk,
} from '../credential/credential';
import { countByKey } from '../groupByKey';
import type { Service } from '../site/catalogue';
import type { SiteCategory } from '../site/siteCategory';
import { compareText } from '../text';
import { analyzeCredential } from './analyzeCredential';

export type QueueStatus = RefreshStatus['kind'];

/** A credential with its findings. */
export interface QueueItem {
  credential: Credential;
  /** The shown fields of the first saved login. */
  login: LoginFields;
  displayName: string;
  service: Service | null;
  /** From the catalogue, or else from a rule on the host. */
  category: SiteCategory | null;
  searchKey: string;
  findings: Findings;
  riskScore: number;
  /** The stored status, except that a reopened credential is `todo`. */
  status: QueueStatus;
  /** The risks of a done credential that the user has not accepted. Empty unless it is reopened. */
  reopeningRisks: Risk[];
}

function listReopeningRisks(credential: Credential, findings: Findings): Risk[] {
  const { status } = credential;
  if (status.kind !== 'done' || isSetAside(credential)) return [];
  return listRisks(findings).filter((risk) => !status.acceptedRisks.includes(risk));
}

function createQueueItem(
  credential: Credential,
  countByPassword: ReadonlyMap<string, number>,
  countByBaseWord: ReadonlyMap<string, number>,
): QueueItem {
  const analysis = analyzeCredential(credential);
  const { baseWord } = analysis;
  const { login, displayName, service, category, searchKey } = analysis.site;
  const { weak, short, noSpecial, entropyBits } = analysis.strength;
  const holderCount = countByPassword.get(credential.password) ?? 1;
  // Identical passwords share the base word too, so only a higher count implies a different password.
  const sharesBaseWord = !weak && baseWord !== null && (countByBaseWord.get(baseWord) ?? 0) > holderCount;
  const guessableReason = analysis.guessableReason ?? (sharesBaseWord ? 'sharedBaseWord' : null);
  const findings: Findings = {
    breachCount: credential.checks.breachCount,
    weak,
    short,
    noSpecial,
    guessable: guessableReason !== null,
    guessableReason,
    reusedCount: holderCount - 1,
    entropyBits,
  };
  const riskScore = computeRiskScore(findings);
  const reopeningRisks = listReopeningRisks(credential, findings);
  const status = reopeningRisks.length > 0 ? 'todo' : credential.status.kind;
  return {
    credential,
    login,
    displayName,
    service,
    category,
    searchKey,
    findings,
    riskScore,
    status,
    reopeningRisks,
  };
}

/** A total order. The generated id comes last, so that the same file always gives the same queue. */
function compareQueueItems(left: QueueItem, right: QueueItem): number {
  const isLeftDone = left.status === 'done';
  if (isLeftDone !== (right.status === 'done')) return isLeftDone ? 1 : -1;
  if (left.riskScore !== right.riskScore) return right.riskScore - left.riskScore;
  if (left.searchKey !== right.searchKey) return left.searchKey < right.searchKey ? -1 : 1;
  return (
    compareText(left.login.url, right.login.url) ||
    compareText(left.credential.password, right.credential.password) ||
    compareText(left.credential.id, right.credential.id)
  );
}

/** Returns one item for each credential: by descending risk score, the done ones last, ties by name. */
export function buildQueue(credentials: readonly Credential[]): QueueItem[] {
  const countByPassword = countByKey(credentials, ({ password }) => password);
  const countByBaseWord = countByKey(credentials, (credential) => analyzeCredential(credential).baseWord);
  return credentials
    .map((credential) => createQueueItem(credential, countByPassword, countByBaseWord))
    .sort(compareQueueItems);
}

export function findQueueItem(queue: readonly QueueItem[], credentialId: string): QueueItem | undefined {
  return queue.find(({ credential }) => credential.id === credentialId);
}

/** True when `item` is checked and has no finding. */
export function isHealthy(item: QueueItem): boolean {
  return item.riskScore === 0 && isChecked(item.credential);
}

export const getCredentialId = ({ credential }: QueueItem): string => credential.id;
