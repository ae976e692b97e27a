import type { IconName } from '../../components/icons';

/** The privacy policy. `docs/privacy.md` is the same text for the store listings; a test compares them. */
export const PRIVACY_POLICY: readonly { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'username',
    title: 'Nothing is collected',
    text: 'There’s no account, no server of ours, no analytics and no ads. The app sends nothing to its makers.',
  },
  {
    icon: 'scan',
    title: 'One kind of request',
    text: 'For each password, the breach check sends the first 5 characters of its hash to Pwned Passwords. That service also sees your internet address and this app’s name, but no password, site or username. Its own policy is at haveibeenpwned.com/Privacy.',
  },
  {
    icon: 'lock',
    title: 'Encrypted on this phone',
    text: 'Your logins, notes, history and settings are stored encrypted. The key never leaves this phone, so a backup can’t bring them to another one. Save new passwords in your browser too.',
  },
  {
    icon: 'open',
    title: 'Only when you ask',
    text: 'The app opens a site in your browser, copies a password or saves a file only when you tell it to. That file, like your browser’s export, isn’t encrypted.',
  },
  {
    icon: 'clipboardClear',
    title: 'Copies don’t linger',
    text: 'The clipboard clears after 60 seconds. On Android, if you’re in another app by then, it clears when you come back. A keyboard with its own clipboard history may keep a copy.',
  },
  {
    icon: 'unlock',
    title: 'Your face and fingerprint',
    text: 'Your phone checks them. The app learns only whether that worked.',
  },
  {
    icon: 'delete',
    title: 'Yours to delete',
    text: 'Your data stays until you delete it. Delete all data, in Settings, removes it and its key. Files that you exported or saved stay where they are.',
  },
  {
    icon: 'help',
    title: 'Questions',
    text: 'Write to the support contact on the app’s store page.',
  },
];
