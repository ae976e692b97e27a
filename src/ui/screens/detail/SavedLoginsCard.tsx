import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Credential, SavedLogin } from '../../../domain/credential/credential';
import { isOnlyOnPhone, isOutOfDateInBrowser } from '../../../domain/credential/passwords';
import { getLoginFields, getSavedLoginKey } from '../../../domain/credential/savedLogins';
import { parseSite } from '../../../domain/site/site';
import { ListCard, SectionLabel } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { getAddressLabel, getUsernameLabel } from '../../features/credentialLabels';
import { getFormatLabel } from '../../features/importMessages';
import { formatNumber } from '../../formatCount';

const COLLAPSED_LOGIN_COUNT = 5;

function describeBrowserState({ source, browserPassword }: SavedLogin, password: string): string {
  // The app's own file has a browser's columns, but does not say which browser holds the login.
  if (browserPassword === null) return 'Your browser may not have this password';
  const sourceLabel = source === 'generic' ? 'your password manager' : getFormatLabel(source);
  return browserPassword === password ? `Saved in ${sourceLabel}` : `Out of date in ${sourceLabel}`;
}

/** Browsers hold `www.` and the bare host as two logins, so this label retains the prefix. */
function getExactAddressLabel(savedLogin: SavedLogin): string {
  const fields = getLoginFields(savedLogin);
  const label = getAddressLabel(fields);
  return fields.url.includes(`//www.${label}`) ? `www.${label}` : label;
}

export function SavedLoginsCard({ credential }: { credential: Credential }): ReactElement {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { id: credentialId, password, savedLogins } = credential;
  const shownLogins = isExpanded ? savedLogins : savedLogins.slice(0, COLLAPSED_LOGIN_COUNT);
  const loginCount = formatNumber(savedLogins.length);

  function renderLogin(savedLogin: SavedLogin, savedLoginIndex: number): ReactElement {
    const fields = getLoginFields(savedLogin);
    return (
      <ListRow
        key={getSavedLoginKey(savedLogin)}
        icon={parseSite(fields.url).kind === 'app' ? 'app' : 'website'}
        tone={savedLogin.browserPassword === password ? 'neutral' : 'warning'}
        title={getExactAddressLabel(savedLogin)}
        subtitle={`${getUsernameLabel(fields)}\n${describeBrowserState(savedLogin, password)}`}
        hasChevron
        onPress={() => navigation.navigate('Edit', { credentialId, savedLoginIndex })}
      />
    );
  }

  return (
    <>
      <SectionLabel>
        {savedLogins.length === 1
          ? 'Saved login'
          : `${loginCount} saved logins · tap one to edit or separate it`}
      </SectionLabel>
      <ListCard>
        {shownLogins.map(renderLogin)}
        {shownLogins.length < savedLogins.length && (
          <ListRow title={`Show all ${loginCount}`} titleColor="accent" onPress={() => setIsExpanded(true)} />
        )}
        {isOutOfDateInBrowser(credential) && (
          <ListRow
            icon="saveFile"
            title="Bring it to your browser"
            subtitle={
              isOnlyOnPhone(credential)
                ? 'This password may be only on this phone'
                : 'It may fill in a different password'
            }
            hasChevron
            onPress={() => navigation.navigate('SavePasswords')}
          />
        )}
      </ListCard>
    </>
  );
}
