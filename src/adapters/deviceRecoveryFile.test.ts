import { File, Paths } from 'expo-file-system';
import { createDeviceRecoveryFile } from './deviceRecoveryFile';

const recoveryFile = createDeviceRecoveryFile();

/** Leaves half of the next text, as a process that ends during the write does. */
function interruptNextWrite(): void {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(async function (text) {
    this.writeSync(text.slice(0, text.length / 2));
    throw new Error('Injected interruption');
  });
}

/** Deletes the destination without renaming, as a process that ends during the move does. */
function interruptNextMove(): void {
  jest.spyOn(File.prototype, 'move').mockImplementationOnce(async (destination) => {
    destination.delete();
    throw new Error('Injected interruption');
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await recoveryFile.deleteFile();
});

it('reads null before the first write', async () => {
  expect(await recoveryFile.readText()).toBeNull();
});

describe('with a stored text', () => {
  beforeEach(() => recoveryFile.writeText('first'));

  it('reads the latest text', async () => {
    await recoveryFile.writeText('second');

    expect(await recoveryFile.readText()).toBe('second');
  });

  it('reads the old text after an interrupted write', async () => {
    interruptNextWrite();
    await Promise.allSettled([recoveryFile.writeText('second')]);

    expect(await recoveryFile.readText()).toBe('first');
  });

  it('reads the new text after an interrupted move', async () => {
    interruptNextMove();
    await Promise.allSettled([recoveryFile.writeText('second')]);

    expect(await recoveryFile.readText()).toBe('second');
  });

  it('retains a whole text when an interrupted write follows an interrupted move', async () => {
    interruptNextMove();
    await Promise.allSettled([recoveryFile.writeText('second')]);
    interruptNextWrite();
    await Promise.allSettled([recoveryFile.writeText('third')]);

    expect(await recoveryFile.readText()).toBe('second');
  });

  it('deletes the file of an interrupted write too', async () => {
    interruptNextWrite();
    await Promise.allSettled([recoveryFile.writeText('second')]);

    await recoveryFile.deleteFile();

    expect(Paths.document.list()).toEqual([]);
  });
});
