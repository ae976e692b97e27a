import { buildChangeContext } from '../../../test/fixtures/buildChangeContext';
import { buildCredential, NOW } from '../../../test/fixtures/buildCredential';
import { editCredential } from '../credential/credentialChanges';
import { getLoginKey } from '../import/loginKey';
import { EMPTY_VAULT } from '../vault/vault';
import { markAsUpdated } from './markAsUpdated';

it('retains a later edit, with the imported login key, when it is undone', () => {
  const credential = buildCredential();
  const shownPassword = { value: 'new', optionsKey: null, isCopied: true };
  const { vault, undo } = markAsUpdated(
    { ...EMPTY_VAULT, credentials: [credential] },
    credential.id,
    shownPassword,
    buildChangeContext(),
  );

  const { credentials } = undo(
    editCredential(vault, credential.id, { url: credential.url, username: 'edited' }, NOW),
  );

  expect(credentials).toMatchObject([
    { password: credential.password, username: 'edited', importedLoginKey: getLoginKey(credential) },
  ]);
});
