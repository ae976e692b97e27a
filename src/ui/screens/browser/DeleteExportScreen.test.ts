import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../test/app/renderApp';
import { getHeading, queryButton } from '../../../../test/app/screenQueries';
import { pressButton } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { buildCredential } from '../../../../test/fixtures/buildCredential';

const EXPORT_URI = 'content://downloads/document/1';

/** Launches the app as it is after the import of a file that the picker gave with `uri`. */
async function launchWithExport(uri?: string): Promise<FakeAdapters> {
  const plaintextFiles = [{ kind: 'imported' as const, name: 'Export.csv', uri: uri ?? null }];
  const adapters = await launchApp([buildCredential({ password: 'short' })], { plaintextFiles });
  adapters.filePicker.setNextFile({ name: 'Export.csv', uri, content: '' });
  await adapters.filePicker.pickFile();
  return adapters;
}

const openDeleteExport = () => pressButton(/^Delete the exported file/);

describe('without access to the file', () => {
  it('gives steps that include Recently Deleted', async () => {
    await launchWithExport();

    await openDeleteExport();

    expect(screen.getAllByText(/Recently Deleted/)).not.toEqual([]);
  });

  it('has no delete button once the grant has ended', async () => {
    const { filePicker } = await launchWithExport(EXPORT_URI);
    filePicker.revokeAccess();

    await openDeleteExport();

    expect(queryButton(/^Delete it now/)).toBeNull();
  });

  it('ends the reminder when the user says that the file is gone', async () => {
    await launchWithExport();
    await openDeleteExport();

    await pressButton('I deleted it: Export.csv');

    expect(getHeading('No file left to delete')).toBeOnTheScreen();
  });
});

describe('with access to the file', () => {
  async function openConfirmation(): Promise<FakeAdapters> {
    const adapters = await launchWithExport(EXPORT_URI);
    await openDeleteExport();
    await pressButton('Delete it now: Export.csv');
    return adapters;
  }

  it.each([
    ['Delete the file', []],
    ['Cancel', [EXPORT_URI]],
  ])('after "%s" leaves the files %j', async (buttonName, expectedUris) => {
    const { filePicker } = await openConfirmation();

    await pressButton(buttonName);

    expect(filePicker.getUserFileUris()).toEqual(expectedUris);
  });

  it('points to the steps when the provider refuses', async () => {
    const { filePicker } = await openConfirmation();
    filePicker.failDeletion();

    await pressButton('Delete the file');

    expect(screen.getByText(/couldn’t delete it/)).toBeOnTheScreen();
  });
});
