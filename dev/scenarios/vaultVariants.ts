import { subDays } from 'date-fns/subDays';
import type { ChangeContext } from '../../src/domain/changeContext';
import type { Credential } from '../../src/domain/credential/credential';
import { completeRefresh } from '../../src/domain/credential/passwordHistory';
import type { GeneratorSettings } from '../../src/domain/generator/generatorSettings';
import { buildQueue } from '../../src/domain/queue/buildQueue';
import { isHealthy } from '../../src/domain/queue/queueItemState';
import { listKeepableCredentials } from '../../src/domain/refresh/keepableItems';
import { keepCredentials } from '../../src/domain/refresh/statusChanges';
import type { Vault } from '../../src/domain/vault/vault';
import { changeCredentials, createEvent } from '../../src/domain/vault/vaultChanges';
import { createFakeClock } from '../../test/fakes/fakeClock';

export const SCENARIO_CONTEXT: ChangeContext = {
  now: new Date(createFakeClock().getTime()).toISOString(),
  createId: () => crypto.randomUUID(),
};

/** For each refresh in turn, the number of days before today. Gives a streak of four days. */
const REFRESH_DAY_OFFSETS = [0, 1, 2, 3, 1, 6, 1, 3, 0];

export const getSampleVault = (vault: Vault): Vault => vault;

export function changeEntry(vault: Vault, name: string, changes: Partial<Credential>): Vault {
  const targets = vault.credentials.filter((credential) => credential.name === name);
  return changeCredentials(vault, targets, (credential) => ({ ...credential, ...changes }));
}

export function changeGeneratorSettings(vault: Vault, changes: Partial<GeneratorSettings>): Vault {
  return { ...vault, generatorSettings: { ...vault.generatorSettings, ...changes } };
}

export function refreshEntries(vault: Vault, names: readonly string[]): Vault {
  let refreshedVault = vault;
  vault.credentials
    .filter(({ name }) => names.includes(name))
    .forEach((target, index) => {
      const now = subDays(
        SCENARIO_CONTEXT.now,
        REFRESH_DAY_OFFSETS[index % REFRESH_DAY_OFFSETS.length] ?? 0,
      ).toISOString();
      refreshedVault = changeCredentials(refreshedVault, [target], (credential) => ({
        ...completeRefresh(credential, `tK7$wq2Rm#xH9vLe${index}!Zp`, now),
        breachState: 'checked',
        breachCheckedAt: now,
        patternResult: 'none',
      }));
      refreshedVault.events = [
        ...refreshedVault.events,
        createEvent(target.id, 'updated', { ...SCENARIO_CONTEXT, now }),
      ];
    });
  return refreshedVault;
}

function keepHealthyEntries(vault: Vault): Vault {
  return keepCredentials(vault, listKeepableCredentials(buildQueue(vault.credentials), isHealthy)).vault;
}

/** Some entries refreshed over the last week, the healthy ones kept, one skipped. */
export function buildPartWayVault(vault: Vault): Vault {
  const names = [
    'Home router',
    'Daily Lantern',
    'www.chatterbox.example',
    'www.pixelarcade.example',
    'Streamly',
    'signin.streamly.example',
    'Gridline Energy',
    'Ticket Booth',
  ];
  return changeEntry(keepHealthyEntries(refreshEntries(vault, names)), 'Allotment Forum', {
    status: 'skipped',
  });
}

/** Every entry is done, other than those in `remainingNames`. */
export function buildFinishedVault(vault: Vault, remainingNames: readonly string[] = []): Vault {
  const keptVault = keepHealthyEntries(vault);
  const openNames = keptVault.credentials.filter(({ status }) => status !== 'done').map(({ name }) => name);
  return refreshEntries(
    keptVault,
    openNames.filter((name) => !remainingNames.includes(name)),
  );
}

export function markUnchecked(vault: Vault): Vault {
  return changeCredentials(vault, vault.credentials, (credential) => ({
    ...credential,
    breachState: 'pending',
    breachCount: 0,
    breachCheckedAt: null,
  }));
}

export function addAppLogin(vault: Vault): Vault {
  return changeEntry(vault, 'Streamly', {
    url: 'android://c2FtcGxl@example.streamly.android/',
    host: 'example.streamly.android',
  });
}

export function groupStreamlyEntries(vault: Vault): Vault {
  const members = vault.credentials.filter(({ host }) => host.includes('streamly'));
  return changeCredentials(vault, members, (credential) => ({
    ...credential,
    breachCount: 3,
    accountGroupId: 'streamly',
  }));
}

export function addLongNames(vault: Vault): Vault {
  const longNameVault = changeEntry(vault, 'Home router', {
    name: 'The Amalgamated Society of Allotment Holders and Smallholders, members’ area',
    username: 'samantha.alexandra.keller-montgomery@students.university-of-somewhere.example',
  });
  const rightToLeftVault = changeEntry(longNameVault, 'Fastpost Mail', {
    name: 'بريد الشركة الوطنية',
    username: 'سامي.كيلر',
  });
  return changeEntry(rightToLeftVault, 'Trailhead Outfitters', {
    name: 'accounts.customer-self-service-portal.eu-west.trailheadoutfitters.example',
  });
}
