import type { ReactElement } from 'react';
import { ListCard, SectionLabel } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { PrivacyCard } from './PrivacyCard';
import { PRIVACY_POLICY } from './privacyPolicy';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Privacy policy" />}>
      <ScrollContent>
        <PrivacyCard />
        <ListCard>
          {PRIVACY_POLICY.map(({ icon, title, text }) => (
            <ListRow key={title} icon={icon} title={title} subtitle={text} />
          ))}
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
