import { createFakeClock } from '../../test/fakes/fakeClock';
import { createNoticeStore, getVisibleNotice } from './noticeStore';

function setUpStore() {
  const clock = createFakeClock();
  const store = createNoticeStore({ clock });
  const undoneMessages = [];
  function showUndoable(message, isSaved = true) {
    const notice = {
      kind: 'undoable',
      message,
      undo: async () => isSaved,
      onUndone: () => undoneMessages.push(message),
    };
    store.getState().showNotice(notice);
    return notice;
  }
  return {
    ...store.getState(),
    clock,
    showUndoable,
    undoneMessages,
    getNotice: () => getVisibleNotice(store.getState()),
  };
}

it('offers the earlier undo after the later one', async () => {
  const { showUndoable, undoNotice, getNotice, undoneMessages } = setUpStore();
  showUndoable('first');
  showUndoable('second');

  await undoNotice(getNotice());
  await undoNotice(getNotice());

  expect(undoneMessages).toEqual(['second', 'first']);
});

it('applies an undo once when it is called twice', async () => {
  const { showUndoable, undoNotice, undoneMessages } = setUpStore();
  const notice = showUndoable('first');

  await Promise.all([undoNotice(notice), undoNotice(notice)]);

  expect(undoneMessages).toEqual(['first']);
});

it('shows an undo again after a confirmation has expired', () => {
  const { clock, showNotice, showUndoable, getNotice } = setUpStore();
  const notice = showUndoable('first');
  showNotice({ kind: 'confirmation', message: 'Copied' });

  clock.advanceTime(3_000);

  expect(getNotice()).toBe(notice);
});

it('removes every undo 10 seconds after the last one', () => {
  const { clock, showUndoable, getNotice } = setUpStore();
  showUndoable('first');
  showUndoable('second');

  clock.advanceTime(10_000);

  expect(getNotice()).toBeUndefined();
});

it('offers a failed undo again below its warning', async () => {
  const { showUndoable, undoNotice, withdrawWarning, getNotice } = setUpStore();
  const notice = showUndoable('first', false);
  await undoNotice(notice);

  withdrawWarning('undoFailed');

  expect(getNotice()).toBe(notice);
});

it('does not withdraw a warning with another code', () => {
  const { showWarning, withdrawWarning, getNotice } = setUpStore();
  showWarning('saveFailed');

  withdrawWarning('copyFailed');

  expect(getNotice()).toEqual({ kind: 'warning', code: 'saveFailed' });
});
