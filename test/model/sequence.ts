import * as fc from 'fast-check';
import type { FakePlatform } from '../fakes/fakePlatform';
import { PLATFORMS } from '../stores/testApp';
import type { APP_ACTIONS, CREDENTIAL_ACTIONS } from './userActions';

type AppActionName = keyof typeof APP_ACTIONS;
type CredentialActionName = keyof typeof CREDENTIAL_ACTIONS;

export type Action = {
  variant: number;
  /** Delays the start, so that the action begins at some point of the saves of the others in its step. */
  microtaskDelay: number;
} & ({ name: AppActionName } | { name: CredentialActionName; credentialIndex: number });

export interface Step {
  /** They run concurrently. */
  actions: Action[];
  /** The number of storage writes that complete before the storage fails; null for no failure. */
  writeLimit: number | null;
  /** True when the user then leaves the app for long enough to lock it. */
  endsWithLock: boolean;
  /** Together with a `writeLimit`, this is a kill in the middle of a save. */
  endsWithRestart: boolean;
  /** The index of the stored row that is lost before a restart, or `all`; null for no loss. */
  lostRow: number | 'all' | null;
}

export interface Sequence {
  platform: FakePlatform;
  randomSeed: number;
  steps: Step[];
}

const APP_ACTION_WEIGHTS: Record<AppActionName, number> = {
  undoChange: 8,
  mergeExport: 6,
  mergeWithChoice: 1,
  replaceAll: 3,
  replaceEverything: 1,
  keepStrongCredentials: 1,
  changeSettings: 1,
  rerunAudit: 1,
};

const CREDENTIAL_ACTION_WEIGHTS: Record<CredentialActionName, number> = {
  copyNewPassword: 7,
  markAsUpdated: 7,
  combineCredentials: 3,
  markOtherPassword: 2,
  markAsSavedInBrowser: 2,
  setAside: 1,
  enterOwnPassword: 3,
  restorePassword: 3,
  openRefresh: 3,
  regeneratePassword: 2,
  refusePassword: 2,
  deleteCredential: 2,
  editSavedLogin: 2,
  skipCredential: 1,
  keepCredential: 1,
  reopenCredential: 1,
  separateSavedLogin: 2,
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
      name: selectByWeight(CREDENTIAL_ACTION_WEIGHTS),
      // Half of the actions address one credential, so that it builds up a long history.
      credentialIndex: fc.oneof(fc.constant(0), fc.nat(7)),
      ...commonFields,
    }),
  },
);

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 3 }),
  writeLimit: fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: fc.nat(8) }),
  endsWithLock: fc.nat(15).map((value) => value === 15),
  endsWithRestart: fc.nat(5).map((value) => value === 5),
  lostRow: fc.oneof(
    { weight: 30, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.oneof(fc.constant('all'), fc.nat(99)) },
  ),
});

function buildPlainStep(action: Action): Step {
  return { actions: [action], writeLimit: null, endsWithLock: false, endsWithRestart: false, lostRow: null };
}

/** On one account: an undoable action, a change that leaves its Undo on screen, then the undo. */
const delayedUndoArbitrary: fc.Arbitrary<Step[]> = fc
  .record({
    firstName: fc.constantFrom(
      'markAsUpdated',
      'deleteCredential',
      'combineCredentials',
      'separateSavedLogin',
      'refusePassword',
    ),
    secondName: fc.constantFrom(
      'copyNewPassword',
      'enterOwnPassword',
      'regeneratePassword',
      'markAsSavedInBrowser',
    ),
    credentialIndex: fc.nat(1),
    variant: commonFields.variant,
  })
  .map(({ firstName, secondName, ...fields }) => [
    buildPlainStep({ name: 'openRefresh', microtaskDelay: 0, ...fields }),
    buildPlainStep({ name: firstName, microtaskDelay: 0, ...fields }),
    buildPlainStep({ name: secondName, microtaskDelay: 0, ...fields }),
    buildPlainStep({ name: 'undoChange', microtaskDelay: 0, variant: 0 }),
  ]);

/** A refresh, a merge that can overwrite its password, then the default Replace all. */
const overwrittenRefreshArbitrary: fc.Arbitrary<Step[]> = fc
  .record({ credentialIndex: fc.nat(2), variant: commonFields.variant })
  .map(({ credentialIndex, variant }) => [
    buildPlainStep({ name: 'markAsUpdated', microtaskDelay: 0, credentialIndex, variant }),
    buildPlainStep({ name: 'mergeExport', microtaskDelay: 0, variant }),
    buildPlainStep({ name: 'replaceAll', microtaskDelay: 0, variant: 0 }),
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
