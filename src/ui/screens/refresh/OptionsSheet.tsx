import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { PasswordPolicy } from '../../../domain/credential/credential';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../features/Sheet';
import { SheetButtons, SheetRows } from '../../features/SheetParts';
import { useStores } from '../../hooks/useStores';
import { OwnPasswordForm } from './OwnPasswordForm';
import { createPolicyDraft, DigitsOnlyForm, SiteRulesForm, type PolicyDraft } from './PolicyForms';
import type { RefreshFlow } from './useRefreshFlow';

const PAGE_TEXTS = {
  menu: { title: 'Other options', message: 'For this account only.' },
  digitsOnly: { title: 'Digits only', message: 'For a PIN or a keypad, where nothing else is allowed.' },
  siteRules: { title: 'What does the site allow?', message: 'Its error message usually says.' },
  ownPassword: { title: 'Use my own' },
};

export type OptionsPage = keyof typeof PAGE_TEXTS;

interface Props {
  flow: RefreshFlow;
  page: OptionsPage;
  /** Null closes the sheet. */
  onChangePage: (page: OptionsPage | null) => void;
}

/** All pages share one sheet: iOS cannot present a modal while it is dismissing another. */
export function OptionsSheet({ flow, page, onChangePage }: Props): ReactElement {
  const navigation = useNavigation();
  const { refreshActions } = useStores();
  const [ownPassword, setOwnPassword] = useState('');
  const { credential, service } = flow.item;
  const [draft, setDraft] = useState(() => createPolicyDraft(credential.passwordPolicy));
  const closeSheet = (): void => onChangePage(null);

  function applyPolicy(policy: PasswordPolicy | null): void {
    closeSheet();
    void flow.offerUndo(refreshActions.setPasswordPolicy(credential.id, policy), 'New password made');
  }

  function openGeneratorSettings(): void {
    closeSheet();
    navigation.navigate('GeneratorSettings');
  }

  const menu = (
    <>
      <SheetRows>
        <ListRow
          icon="keyboard"
          title="Easy to type"
          subtitle="Words, for a phone, a TV or a console"
          trailing={service?.isTypedOnDevices && <Badge tone="accent" label="Suggested" />}
          onPress={() => applyPolicy({ kind: 'easyToType' })}
        />
        <ListRow
          icon="digits"
          title="Digits only"
          subtitle="For a PIN"
          hasChevron
          onPress={() => onChangePage('digitsOnly')}
        />
        <ListRow
          icon="short"
          title="The site’s rules"
          subtitle="A maximum length, and which symbols"
          hasChevron
          onPress={() => onChangePage('siteRules')}
        />
        <ListRow
          icon="edit"
          title="Use my own"
          subtitle="Checked as you type"
          hasChevron
          onPress={() => onChangePage('ownPassword')}
        />
        {credential.passwordPolicy && (
          <ListRow
            icon="reopen"
            tone="neutral"
            title="Use my generator settings"
            onPress={() => applyPolicy(null)}
          />
        )}
        {!credential.passwordPolicy && service?.isTypedOnDevices && (
          <ListRow
            icon="generator"
            tone="neutral"
            title="Generator settings"
            subtitle="These apply to every account"
            hasChevron
            onPress={openGeneratorSettings}
          />
        )}
      </SheetRows>
      <SheetButtons onCancel={closeSheet} />
    </>
  );
  const formProps = {
    draft,
    onChange: (changes: Partial<PolicyDraft>) => setDraft((previous) => ({ ...previous, ...changes })),
    onApply: applyPolicy,
    onCancel: closeSheet,
  };

  return (
    // A stray tap outside the sheet must not discard typed text.
    <Sheet {...PAGE_TEXTS[page]} onClose={() => ownPassword === '' && closeSheet()}>
      {page === 'menu' && menu}
      {page === 'digitsOnly' && <DigitsOnlyForm {...formProps} />}
      {page === 'siteRules' && <SiteRulesForm {...formProps} />}
      {page === 'ownPassword' && (
        <OwnPasswordForm
          item={flow.item}
          password={ownPassword}
          onChangePassword={setOwnPassword}
          submitLabel="Use this password"
          onSubmit={() => refreshActions.setOwnPassword(credential.id, ownPassword)}
          onSuggest={() => applyPolicy({ kind: 'easyToType' })}
          onClose={closeSheet}
        />
      )}
    </Sheet>
  );
}
