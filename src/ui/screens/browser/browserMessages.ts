import type { Credential } from '../../../domain/credential/credential';
import { isOnlyOnPhone } from '../../../domain/credential/passwords';
import type { Omission } from '../../../domain/export/buildPasswordFile';
import { listOutOfDateSources } from '../../../domain/export/checklist';
import type { ExportTarget } from '../../../domain/export/exportTargets';
import { getFormatLabel } from '../../features/importMessages';
import { formatNumber } from '../../formatCount';

export const TARGET_LABELS: Record<ExportTarget, string> = {
  apple: 'Apple Passwords',
  chrome: 'Chrome',
  firefox: 'Firefox',
  other: 'Other',
};

const COPY_STEP = 'Copy a password below.';
const PASTE_STEP = 'Paste it, then tick it off here.';
const TRANSFER_STEP = 'Save the file and move it to a computer by cable or a direct transfer.';
const FINISH_STEP = 'Tick them off here, then delete the file.';

export const TARGET_STEPS: Record<ExportTarget, { steps: string[]; footnote?: string }> = {
  apple: { steps: [COPY_STEP, 'In *Passwords*, open that login and tap *Edit*.', PASTE_STEP] },
  chrome: {
    steps: [
      TRANSFER_STEP,
      'Select it in *Google Password Manager › Settings › Import passwords*.',
      '*Tick every login* that Chrome lists and choose *Replace*, not Skip.',
      '*Import it again* until none is listed: Chrome replaces one address of a site at a time.',
      FINISH_STEP,
    ],
    footnote: 'No computer? Copy each password below, and edit that login in Chrome on this phone.',
  },
  firefox: {
    steps: [
      TRANSFER_STEP,
      'In Firefox, open *Passwords*, then its *⋯* menu › *Import from a File*.',
      FINISH_STEP,
    ],
    footnote: 'No computer? Copy each password below, and edit that login in Firefox on this phone.',
  },
  other: {
    steps: [COPY_STEP, 'In your password manager, open that login and edit it.', PASTE_STEP],
    footnote: 'Edge or Brave on a computer? Choose Chrome above to use a file.',
  },
};

/** Each reads as a line of a checklist row and as the heading of a list of names. */
export const OMISSION_LABELS: Record<Omission, string> = {
  alreadyInTarget: 'Not in the file: this browser already has it',
  conflict: 'Not in the file: the same login is here twice, with different passwords',
  fileFull: 'Not in the file: it’s full. Tick off the others, then save another',
  formula: 'Not in the file: a spreadsheet could run it as a formula',
  restored: 'Not in the file: it’s an earlier password that you restored',
  secondRealm: 'Not in the file: Firefox imports only one login for a site and username',
  tooLong: 'Not in the file: too long for this browser’s import',
  unusableUrl: 'Not in the file: no web address that this browser accepts',
  noteHasFormula: 'Note left out: a spreadsheet could run it as a formula',
  noteHasLogins: 'Note left out: it seems to hold other logins',
  noteTooLong: 'Note left out: too long for this browser’s import',
  noteUnsupported: 'Note left out: this browser has no notes',
};

/** `credentials` are those of the checklist. */
export function describeChecklist(credentials: readonly Credential[]): { title: string; message: string } {
  const totalCount = credentials.length;
  const onlyOnPhoneCount = credentials.filter(isOnlyOnPhone).length;
  const them = totalCount === 1 ? 'it' : 'them';
  if (onlyOnPhoneCount === totalCount) {
    return {
      title: `${formatNumber(totalCount)} may be only on this phone`,
      message: `Put ${them} in your browser, so that it fills in the new password.`,
    };
  }
  const advice = `Put ${them} in your browser, so that it fills in the right password.`;
  return {
    title: `${formatNumber(totalCount)} out of date in a browser`,
    message:
      onlyOnPhoneCount === 0
        ? advice
        : `${advice} ${formatNumber(onlyOnPhoneCount)} of them may be only on this phone.`,
  };
}

/** Names the browsers that hold another password. Null when the headline says all that is known. */
export function describeOutOfDateSources(credential: Credential, hasSeveralSources: boolean): string | null {
  const sources = listOutOfDateSources(credential);
  if (sources.length === 0 || (isOnlyOnPhone(credential) && !hasSeveralSources)) return null;
  const labels = sources.map((source) => (source === 'generic' ? 'your browser' : getFormatLabel(source)));
  return `Out of date in ${labels.join(' and ')}`;
}
