import type { ReactElement } from 'react';
import { ListCard, SectionLabel } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { PrivacyCard } from './PrivacyCard';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Privacy and credits" />}>
      <ScrollContent>
        <PrivacyCard />
        <ListCard>
          <ListRow
            icon="scan"
            title="One kind of request"
            subtitle="The breach service sees those 5 characters and your internet address. It can’t tell which password or site is yours."
          />
          <ListRow
            icon="lock"
            title="Encrypted on this phone"
            subtitle="The key never leaves it and nothing is backed up, so bring new passwords to your browser too."
          />
          <ListRow
            icon="clipboardClear"
            title="Copies don’t linger"
            subtitle="The clipboard clears after 60 seconds. A keyboard with its own clipboard history may keep a copy."
          />
        </ListCard>
        <SectionLabel>Credits</SectionLabel>
        <ListCard>
          <ListRow
            title="Pwned Passwords"
            subtitle="Breach data from Have I Been Pwned, haveibeenpwned.com"
          />
          <ListRow
            title="EFF long word list"
            subtitle="Passphrase words by the Electronic Frontier Foundation, CC BY"
          />
          <ListRow title="zxcvbn-ts" subtitle="Common passwords and pattern checks, MIT licence" />
          <ListRow title="Figtree and JetBrains Mono" subtitle="Fonts under the SIL Open Font License" />
          <ListRow title="Lucide" subtitle="Icons under the ISC licence" />
          <ListRow
            title="Simple Icons"
            subtitle="Site logos, CC0. Names and logos belong to their owners, who don’t endorse this app."
          />
          <ListRow
            title="Password Manager Resources"
            subtitle="Links to change-password pages, from Apple’s open list, MIT licence"
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
