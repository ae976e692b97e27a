import * as fc from 'fast-check';
import type { FakePlatform } from '../fakes/fakePlatform';
import { PLATFORMS } from '../stores/testApp';
import type { APP_ACTIONS, ENTRY_ACTIONS } from './userActions';

type AppActionName = keyof typeof APP_ACTIONS;
type EntryActionName = keyof typeof ENTRY_ACTIONS;

export type Action = {
  variant: number;
  /** Delays the start, so that the action begins at some point of the saves of the others in its step. */
  microtaskDelay: number;
} & ({ name: AppActionName } | { name: EntryActionName; entryIndex: number });

export interface Step {
  /** They run concurrently. */
  actions: Action[];
  /** The number of storage writes that complete before the storage fails; null for no failure. */
  writeLimit: number | null;
  /** Together with a `writeLimit`, this is a kill in the middle of a save. */
  endsWithRestart: boolean;
}

export interface Sequence {
  platform: FakePlatform;
  randomSeed: number;
  steps: Step[];
}

const APP_ACTION_WEIGHTS: Record<AppActionName, number> = {
  undo: 8,
  merge: 6,
  replaceSaved: 2,
  replaceAll: 1,
  keepHealthy: 1,
  changeSettings: 1,
  runAudit: 1,
  lock: 1,
};

const ENTRY_ACTION_WEIGHTS: Record<EntryActionName, number> = {
  copy: 7,
  mark: 7,
  group: 4,
  enterOwn: 3,
  restore: 3,
  generate: 2,
  regenerate: 2,
  reject: 2,
  delete: 2,
  edit: 2,
  skip: 1,
  keep: 1,
  reopen: 1,
  separate: 1,
};

function selectByWeight<Name extends string>(weights: Record<Name, number>): fc.Arbitrary<Name> {
  const names = Object.keys(weights).filter((name): name is Name => name in weights);
  return fc.constantFrom(...names.flatMap((name) => Array.from({ length: weights[name] }, () => name)));
}

const commonFields = { variant: fc.nat(999), microtaskDelay: fc.oneof(fc.constant(0), fc.nat(150)) };

const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  { weight: 1, arbitrary: fc.record({ name: selectByWeight(APP_ACTION_WEIGHTS), ...commonFields }) },
  {
    weight: 2,
    arbitrary: fc.record({
      name: selectByWeight(ENTRY_ACTION_WEIGHTS),
      // Half of the actions address one entry, so that it builds up a long history.
      entryIndex: fc.oneof(fc.constant(0), fc.nat(7)),
      ...commonFields,
    }),
  },
);

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 3 }),
  writeLimit: fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: fc.nat(8) }),
  endsWithRestart: fc.nat(5).map((value) => value === 5),
});

function buildPlainStep(action: Action): Step {
  return { actions: [action], writeLimit: null, endsWithRestart: false };
}

/** On one account: an undoable action, a change that leaves its Undo on screen, then the undo. */
const delayedUndoArbitrary: fc.Arbitrary<Step[]> = fc
  .record({
    firstName: fc.constantFrom('mark', 'delete'),
    secondName: fc.constantFrom('copy', 'enterOwn', 'restore', 'separate'),
    entryIndex: fc.nat(1),
    variant: commonFields.variant,
  })
  .map(({ firstName, secondName, ...fields }) => [
    buildPlainStep({ name: 'group', microtaskDelay: 0, ...fields }),
    buildPlainStep({ name: firstName, microtaskDelay: 0, ...fields }),
    buildPlainStep({ name: secondName, microtaskDelay: 0, ...fields }),
    buildPlainStep({ name: 'undo', microtaskDelay: 0, variant: 0 }),
  ]);

/** A refresh, a merge that can overwrite its password, then the default Replace all. */
const overwrittenRefreshArbitrary: fc.Arbitrary<Step[]> = fc
  .record({ entryIndex: fc.nat(2), variant: commonFields.variant })
  .map(({ entryIndex, variant }) => [
    buildPlainStep({ name: 'mark', microtaskDelay: 0, entryIndex, variant }),
    buildPlainStep({ name: 'merge', microtaskDelay: 0, variant }),
    buildPlainStep({ name: 'replaceSaved', microtaskDelay: 0, variant: 0 }),
  ]);

const stepGroupArbitrary = fc.oneof(
  { weight: 7, arbitrary: stepArbitrary.map((step) => [step]) },
  { weight: 1, arbitrary: delayedUndoArbitrary },
  { weight: 1, arbitrary: overwrittenRefreshArbitrary },
);

export const sequenceArbitrary: fc.Arbitrary<Sequence> = fc.record({
  platform: fc.constantFrom(...PLATFORMS),
  randomSeed: fc.nat(),
  steps: fc
    .array(stepGroupArbitrary, { minLength: 1, maxLength: 16, size: 'max' })
    .map((groups) => groups.flat()),
});
