import { analyzeCredential, type AnalyzedCredential } from '../audit/credentialAnalysis';
import type { Findings } from '../audit/findings';
import { createFindingsResolver } from '../audit/findingsResolver';
import { computeRiskScore } from '../audit/riskScore';
import type { Credential } from '../credential/credential';
import { mergeInQueueOrder } from './queueOrder';
import { createSearchKey } from './searchKey';

export interface QueueItem extends AnalyzedCredential {
  findings: Findings;
  riskScore: number;
  searchKey: string;
}

function createQueueItem({ credential, analysis }: AnalyzedCredential, findings: Findings): QueueItem {
  const riskScore = computeRiskScore(findings);
  return { credential, analysis, findings, riskScore, searchKey: createSearchKey(credential) };
}

/**
 * Returns one item for each credential: by descending risk score, done entries last, ties by name.
 *
 * `previousQueue`, an earlier result of this function, only saves work. Its item is returned as the same
 * object when the credential is the same object and its findings are unchanged.
 */
export function buildQueue(
  credentials: readonly Credential[],
  previousQueue: readonly QueueItem[] = [],
): QueueItem[] {
  // Removing the credentials that `previousQueue` holds leaves the added and the edited ones.
  const newCredentials = new Set(credentials);
  const retainedItems: QueueItem[] = [];
  const replacedItemById = new Map<string, QueueItem>();
  for (const item of previousQueue) {
    if (newCredentials.has(item.credential)) {
      newCredentials.delete(item.credential);
      retainedItems.push(item);
    } else {
      replacedItemById.set(item.credential.id, item);
    }
  }
  const newEntries = Array.from(newCredentials, (credential) =>
    analyzeCredential(credential, replacedItemById.get(credential.id)),
  );
  const resolveFindings = createFindingsResolver(newEntries.concat(retainedItems));

  const unchangedItems: QueueItem[] = [];
  const changedItems = newEntries.map((entry) => createQueueItem(entry, resolveFindings(entry)));
  for (const item of retainedItems) {
    const findings = resolveFindings(item, item.findings);
    if (findings === item.findings) unchangedItems.push(item);
    else changedItems.push(createQueueItem(item, findings));
  }
  return mergeInQueueOrder(unchangedItems, changedItems);
}
