import { listRisks } from '../../../domain/audit/findings';
import { joinCredentials } from '../../../domain/credential/accounts';
import type { Credential } from '../../../domain/credential/credential';
import { countByKey, groupByKey } from '../../../domain/groupByKey';
import { compareText } from '../../../domain/text';
import { EMPTY_VAULT, type Vault } from '../../../domain/vault/vault';
import type { Clock } from '../../../ports';
import { mapInTimeSlices } from '../../timeSlices';
import { sortEvents, type SegmentTexts } from '../segments';
import { inferLocalPasswords } from './localPasswords';
import { upgradeCredential } from './upgradeCredential';
import {
  parseVersion1,
  type Version1Credential,
  type Version1Event,
  type Version1Settings,
} from './version1Format';

/** The members of a group can differ in status. The account takes the one that comes first here. */
const STATUS_ORDER = ['refreshed', 'kept', 'skipped', 'todo'];

function getStatusRank({ status }: Credential): number {
  return STATUS_ORDER.indexOf(status.kind === 'done' ? status.outcome : status.kind);
}

/** Includes the password, so that members whose passwords differ are never joined. */
function getAccountKey({ id, accountGroupId, password }: Version1Credential): string {
  return accountGroupId === null ? id : `${accountGroupId}\0${password}`;
}

/** Collected by value, since a refresh changed every member of a group but has an event for only one. */
function collectLocalPasswords(credentials: Version1Credential[], events: Version1Event[]): Set<string> {
  const refreshesById = groupByKey(events, ({ action, credentialId }) =>
    action === 'updated' ? credentialId : null,
  );
  return new Set(
    credentials
      .filter(({ history }) => history.length > 0)
      .flatMap((credential) =>
        inferLocalPasswords(
          credential,
          (refreshesById.get(credential.id) ?? []).map(({ at }) => at),
        ),
      ),
  );
}

/** Returns one credential, with the id and the status of the member that is furthest along. */
function joinMembers(members: Credential[]): Credential {
  const [target, ...others] = members.sort(
    (left, right) => getStatusRank(left) - getStatusRank(right) || compareText(left.id, right.id),
  );
  if (!target) throw new Error('joinMembers requires at least one member');
  if (others.length === 0) return target;
  // A member that joined later can lack the breach result of their common password.
  const { checks } = members.find((member) => member.checks.breachCount > 0) ?? target;
  const othersWithStatus = others.map((other) => ({ ...other, status: target.status }));
  return { ...joinCredentials(target, othersWithStatus, target.updatedAt), checks };
}

/** Format version 1 reopened a credential when a risk arose, so one that is still done has accepted its risks. */
function acceptCurrentRisks(credentials: Credential[]): Credential[] {
  const countByPassword = countByKey(credentials, ({ password }) => password);
  return credentials.map((credential) => {
    const { status, password, checks } = credential;
    if (status.kind !== 'done') return credential;
    const reusedCount = (countByPassword.get(password) ?? 1) - 1;
    const acceptedRisks = listRisks({ breachCount: checks.breachCount, reusedCount });
    return { ...credential, status: { ...status, acceptedRisks } };
  });
}

function upgradeSettings([
  generatorSettings,
  history,
  isLockEnabled,
  clipboardDeadline,
]: Version1Settings): Partial<Vault> {
  const generatorHistory = history.map(({ password, at }) => ({ password, createdAt: at }));
  return { generatorSettings, generatorHistory, isLockEnabled, clipboardDeadline };
}

/**
 * Returns the vault that the segments of format version 1 hold. Lost settings have their value in `defaults`.
 * Uses no random value and no current time, so a repeated migration has the same result.
 */
export async function migrateVersion1(
  clock: Clock,
  texts: SegmentTexts,
  defaults: Partial<Vault>,
): Promise<Vault> {
  const { credentials, events, settings } = await parseVersion1(clock, texts);
  const localPasswords = collectLocalPasswords(credentials, events);
  const joinedIdByMemberId = new Map<string, string>();
  const joinedCredentials = await mapInTimeSlices(
    clock,
    [...groupByKey(credentials, getAccountKey).values()],
    (members) => {
      const joined = joinMembers(members.map((member) => upgradeCredential(member, localPasswords)));
      for (const { id } of members) joinedIdByMemberId.set(id, joined.id);
      return joined;
    },
  );
  return {
    ...EMPTY_VAULT,
    ...defaults,
    ...(settings && upgradeSettings(settings)),
    credentials: acceptCurrentRisks(joinedCredentials),
    events: sortEvents(
      events.map(({ id, credentialId, at, localDate, action }) => ({
        id,
        credentialId: joinedIdByMemberId.get(credentialId) ?? credentialId,
        occurredAt: at,
        localDate,
        action,
      })),
    ),
  };
}
