import { screen } from '@testing-library/react-native';
import { launchEmptyApp } from '../../../../test/app/renderApp';
import { getHeading, queryButton } from '../../../../test/app/screenQueries';
import { chooseFile, confirmImport, pressButton } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { CHROME_HEADER } from '../../../../test/fixtures/exportFiles';

const EXPORT_URI = 'content://downloads/document/1';
const EXPORT_TEXT = `${CHROME_HEADER}\nShop,https://shop.example/,sam,password1,`;

async function importExportFile(uri?: string): Promise<FakeAdapters> {
  const adapters = await launchEmptyApp();
  await chooseFile(adapters, { name: 'Export.csv', uri, content: EXPORT_TEXT });
  await confirmImport();
  return adapters;
}

const openDeleteExport = () => pressButton(/^Delete the exported file/);

describe('without access to the file', () => {
  it('gives steps that include Recently Deleted', async () => {
    await importExportFile();

    await openDeleteExport();

    expect(screen.getAllByText(/Recently Deleted/)).not.toEqual([]);
  });

  it('has no delete button once the grant has ended', async () => {
    const { filePicker } = await importExportFile(EXPORT_URI);
    filePicker.revokeAccess();

    await openDeleteExport();

    expect(queryButton(/^Delete it now/)).toBeNull();
  });

  it('ends the reminder when the user says that the file is gone', async () => {
    await importExportFile();
    await openDeleteExport();

    await pressButton('I deleted it: Export.csv');

    expect(getHeading('No file left to delete')).toBeOnTheScreen();
  });
});

describe('with access to the file', () => {
  async function openConfirmation(): Promise<FakeAdapters> {
    const adapters = await importExportFile(EXPORT_URI);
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
