import { subDays } from 'date-fns/subDays';
import type { Credential, SavedLogin } from '../../src/domain/credential/credential';
import { getPrimaryLogin } from '../../src/domain/credential/savedLogins';
import type { GeneratorSettings } from '../../src/domain/generator/generatorSettings';
import { buildPlan, type Stage } from '../../src/domain/plan/buildPlan';
import { buildQueue, type QueueItem } from '../../src/domain/queue/buildQueue';
import { closeCredential, completeRefresh, skipCredential } from '../../src/domain/refresh/transitions';
import { getSiteHost } from '../../src/domain/site/site';
import { changeCredentials, type ChangeContext, type Vault } from '../../src/domain/vault/vault';
import { createFakeClock } from '../../test/fakes/fakeClock';

export const SCENARIO_CONTEXT: ChangeContext = {
  now: new Date(createFakeClock().getTime()).toISOString(),
  createId: () => crypto.randomUUID(),
};

/** For each refresh in turn, the number of days before today. Gives a streak of four days. */
const REFRESH_DAY_OFFSETS = [0, 1, 2, 3, 1, 6, 1, 3, 0];

export const getSampleVault = (vault: Vault): Vault => vault;

/** Returns the items whose display name is one of `names`. */
export function findItems(vault: Vault, ...names: string[]): QueueItem[] {
  return buildQueue(vault.credentials).filter(({ displayName }) => names.includes(displayName));
}

/** Returns the items of the plan's steps in `stages`, or in every stage. */
export function listPlanItems(vault: Vault, ...stages: Stage[]): QueueItem[] {
  return buildPlan(buildQueue(vault.credentials))
    .steps.filter(({ stage }) => stages.length === 0 || stages.includes(stage))
    .map(({ item }) => item);
}

export function changeItems(
  vault: Vault,
  items: readonly QueueItem[],
  transition: (credential: Credential, now: string) => Credential,
): Vault {
  const credentialIds = items.map(({ credential }) => credential.id);
  return changeCredentials(credentialIds, transition)(vault, SCENARIO_CONTEXT);
}

/** Changes the credentials with the display name `name`. */
export function changeCredential(vault: Vault, name: string, changes: Partial<Credential>): Vault {
  return changeItems(vault, findItems(vault, name), (credential) => ({ ...credential, ...changes }));
}

/** Changes the first saved login of the credentials with the display name `name`. */
export function changeSavedLogin(vault: Vault, name: string, changes: Partial<SavedLogin>): Vault {
  return changeItems(vault, findItems(vault, name), (credential) => {
    const login = { ...getPrimaryLogin(credential), ...changes };
    return {
      ...credential,
      savedLogins: [{ ...login, host: getSiteHost(login.url) }, ...credential.savedLogins.slice(1)],
    };
  });
}

export function changeGeneratorSettings(vault: Vault, changes: Partial<GeneratorSettings>): Vault {
  return { ...vault, generatorSettings: { ...vault.generatorSettings, ...changes } };
}

/** Refreshes `items` over the last week. Their new passwords are checked, and only on this phone. */
export function refreshItems(vault: Vault, items: readonly QueueItem[]): Vault {
  return items.reduce((refreshedVault, { credential: { id } }, index) => {
    const dayOffset = REFRESH_DAY_OFFSETS[index % REFRESH_DAY_OFFSETS.length] ?? 0;
    const context = { ...SCENARIO_CONTEXT, now: subDays(SCENARIO_CONTEXT.now, dayOffset).toISOString() };
    const refreshCredential = (credential: Credential, now: string): Credential => ({
      ...completeRefresh(credential, `tK7$wq2Rm#xH9vLe${index}!Zp${id.slice(0, 2)}x`, now),
      checks: { breachState: 'checked', breachCount: 0, breachCheckedAt: now, patternResult: 'none' },
    });
    return changeCredentials([id], refreshCredential, 'updated')(refreshedVault, context);
  }, vault);
}

export function refreshNamedCredentials(vault: Vault, names: readonly string[]): Vault {
  return refreshItems(vault, findItems(vault, ...names));
}

export function keepStrongItems(vault: Vault): Vault {
  const { strongItems } = buildPlan(buildQueue(vault.credentials));
  return changeItems(vault, strongItems, (credential, now) => closeCredential(credential, 'kept', [], now));
}

export function skipItems(vault: Vault, items: readonly QueueItem[]): Vault {
  return changeItems(vault, items, (credential) => skipCredential(credential, 'later'));
}

/** The plan's first eight credentials are refreshed, the strong ones kept, and the last one skipped. */
export function buildPartWayVault(vault: Vault): Vault {
  const items = listPlanItems(vault);
  return skipItems(keepStrongItems(refreshItems(vault, items.slice(0, 8))), items.slice(-1));
}

/** Every credential is done, other than those with a display name in `remainingNames`. */
export function buildFinishedVault(vault: Vault, remainingNames: readonly string[] = []): Vault {
  const keptVault = keepStrongItems(vault);
  const openItems = buildQueue(keptVault.credentials).filter(
    ({ status, displayName }) => status !== 'done' && !remainingNames.includes(displayName),
  );
  return refreshItems(keptVault, openItems);
}

export function markUnchecked(vault: Vault): Vault {
  return changeItems(vault, buildQueue(vault.credentials), (credential) => ({
    ...credential,
    checks: { ...credential.checks, breachState: 'pending', breachCount: 0, breachCheckedAt: null },
  }));
}

export function buildOverdueVault(vault: Vault): Vault {
  return changeItems(vault, buildQueue(vault.credentials), (credential, now) => ({
    ...credential,
    checks: { ...credential.checks, breachCheckedAt: subDays(now, 45).toISOString() },
  }));
}

export function addAppCredential(vault: Vault): Vault {
  return changeSavedLogin(vault, 'Streamly', { url: 'android://c2FtcGxl@example.streamly.android/' });
}

export function addLongNames(vault: Vault): Vault {
  const longNameVault = changeSavedLogin(vault, 'Home router', {
    name: 'The Amalgamated Society of Allotment Holders and Smallholders, members’ area',
    username: 'samantha.alexandra.keller-montgomery@students.university-of-somewhere.example',
  });
  const rightToLeftVault = changeSavedLogin(longNameVault, 'Fastpost Mail', {
    name: 'بريد الشركة الوطنية',
    username: 'سامي.كيلر',
  });
  const host = 'accounts.customer-self-service-portal.eu-west.trailheadoutfitters.example';
  return changeSavedLogin(rightToLeftVault, 'Trailhead Outfitters', { name: host, url: `https://${host}/` });
}
