import type { FindingKind } from '../../../domain/audit/findings';
import type { CredentialListParams } from '../../../domain/queue/credentialLists';
import type { IconName } from '../../components/icons';
import { FINDING_APPEARANCE } from '../../features/findingAppearance';

interface ListDescription {
  title: string;
  icon: IconName;
  /** Shown above the rows. */
  explanation: string;
  emptyTitle: string;
  emptyMessage: string;
}

const FINDING_TEXTS: Record<FindingKind, Pick<ListDescription, 'title' | 'explanation'>> = {
  breached: {
    title: 'Breached passwords',
    explanation:
      'A breached password is on attackers’ lists. That doesn’t mean that anyone got into your account.',
  },
  reused: {
    title: 'Reused passwords',
    explanation: 'A leak at one site opens every account with the same password.',
  },
  weak: { title: 'Weak passwords', explanation: 'A computer can guess a weak password quickly.' },
  guessable: {
    title: 'Guessable passwords',
    explanation: 'A guessable password follows a pattern that attackers try first.',
  },
  short: { title: 'Short passwords', explanation: 'A longer password is much harder to guess.' },
  noSpecial: {
    title: 'No special character',
    explanation: 'Having only letters and digits is no reason, by itself, to change a password.',
  },
};

const LIST_DESCRIPTIONS: Record<Exclude<CredentialListParams['kind'], 'finding'>, ListDescription> = {
  sharedPassword: {
    title: 'Same password',
    icon: 'reuse',
    explanation: 'One leak would open every login with this password. Give each its own.',
    emptyTitle: 'Not shared',
    emptyMessage: 'No other login has this password.',
  },
  strong: {
    title: 'Already strong',
    icon: 'healthy',
    explanation: 'Not breached, reused or easy to guess. Keeping one counts it as done.',
    emptyTitle: 'None left to keep',
    emptyMessage: 'Strong passwords that you keep are under Done in the queue.',
  },
  unfinished: {
    title: 'Unfinished',
    icon: 'done',
    explanation: 'Started, but not marked as updated. Open a login to say how it went.',
    emptyTitle: 'Nothing unfinished',
    emptyMessage: 'A password change that you leave half way waits here.',
  },
  refreshed: {
    title: 'Refreshed',
    icon: 'refresh',
    explanation: 'Done, with a new password.',
    emptyTitle: 'Nothing refreshed yet',
    emptyMessage: 'Logins that you mark as updated show up here.',
  },
  kept: {
    title: 'Kept',
    icon: 'keep',
    explanation: 'Counted as done, with the password unchanged.',
    emptyTitle: 'Nothing kept',
    emptyMessage: 'Passwords that you choose not to change show up here.',
  },
  keptBreached: {
    title: 'Kept, still breached',
    icon: 'healthy',
    explanation: 'Kept, but on attackers’ lists. Change any that you can.',
    emptyTitle: 'None left',
    emptyMessage: 'No password that you kept is in a known leak.',
  },
  setAside: {
    title: 'Set aside',
    icon: 'setAside',
    explanation: 'Out of your plan, with the password unchanged. Open a login to bring it back.',
    emptyTitle: 'Nothing set aside',
    emptyMessage: 'Select logins in the queue to set aside those that you no longer use.',
  },
  skipped: {
    title: 'Skipped',
    icon: 'skip',
    explanation: 'Waiting until you’re ready.',
    emptyTitle: 'Nothing skipped',
    emptyMessage: 'Logins that you skip wait here until you’re ready.',
  },
};

export function describeList(params: CredentialListParams): ListDescription {
  if (params.kind !== 'finding') return LIST_DESCRIPTIONS[params.kind];
  return {
    ...FINDING_TEXTS[params.finding],
    icon: 'check',
    emptyTitle: 'None left',
    emptyMessage: `No login that is to do or skipped is marked ${FINDING_APPEARANCE[params.finding].label}.`,
  };
}
