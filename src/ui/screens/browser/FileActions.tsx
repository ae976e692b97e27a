import { useState, type ReactElement } from 'react';
import type { BrowserFile } from '../../../domain/export/browserFile';
import type { PasswordFile } from '../../../domain/export/buildPasswordFile';
import { countUnconfirmedInFile } from '../../../domain/export/checklist';
import { isUpdatedByFile, type ExportTarget } from '../../../domain/export/exportTargets';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { formatCount, formatNumber } from '../../formatCount';
import { useStores, useVaultState } from '../../hooks/useStores';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import { TARGET_LABELS } from './browserMessages';
import { SaveFileSheet } from './SaveFileSheet';

const CHECK_ADVICE: Partial<Record<ExportTarget, string>> = {
  chrome:
    'Chrome reports success even when it kept old passwords. Import the file again, and say yes once it lists nothing to replace.',
  firefox: 'Go on if Firefox’s summary counted them as updated or added, with no errors.',
};

/** The footer of the checklist: saves the file for `target`, and afterwards confirms its rows together. */
export function FileActions({ target, file }: { target: ExportTarget; file: PasswordFile }): ReactElement {
  const { exportActions } = useStores();
  const offerUndo = useUndoOffer();
  const { browserFile, credentials } = useVaultState(({ vault }) => vault);
  const [openSheet, setOpenSheet] = useState<'save' | 'confirm' | null>(null);
  const targetLabel = TARGET_LABELS[target];
  const unconfirmedCount =
    browserFile?.target === target ? countUnconfirmedInFile(credentials, browserFile) : 0;
  const closeSheet = (): void => setOpenSheet(null);
  const openSaveSheet = (): void => setOpenSheet('save');

  function confirmFileRows(importedFile: BrowserFile): void {
    closeSheet();
    const message = `${formatNumber(unconfirmedCount)} ticked off for ${targetLabel}`;
    void offerUndo(exportActions.confirmBrowserImport(importedFile), message);
  }

  function renderButtons(): ReactElement {
    if (!isUpdatedByFile(target))
      return <Button label="Save a copy to keep" variant="text" icon="saveFile" onPress={openSaveSheet} />;
    if (unconfirmedCount === 0)
      return (
        <Button label={`Save a file for ${targetLabel}`} icon="saveFile" isLarge onPress={openSaveSheet} />
      );
    return (
      <>
        <Button label="I imported the file" icon="check" isLarge onPress={() => setOpenSheet('confirm')} />
        <Button label="Save a new file" variant="text" onPress={openSaveSheet} />
      </>
    );
  }

  return (
    <>
      {renderButtons()}
      {openSheet === 'save' && <SaveFileSheet target={target} file={file} onClose={closeSheet} />}
      {openSheet === 'confirm' && browserFile && (
        <ConfirmationSheet
          title={`Tick off the ${unconfirmedCount === 1 ? 'password' : formatCount(unconfirmedCount, 'password')} in the file?`}
          message={`${CHECK_ADVICE[target]} Anything that the file lacks stays on the list.`}
          confirmLabel={`Yes, ${targetLabel} has ${unconfirmedCount === 1 ? 'it' : 'them'}`}
          cancelLabel="Not yet"
          onConfirm={() => confirmFileRows(browserFile)}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
