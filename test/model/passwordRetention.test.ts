import '../stores/mockDictionary';
import * as fc from 'fast-check';
import { runSequence } from './runSequence';
import { sequenceArbitrary } from './sequence';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 200);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 2_000;

it(
  `maintains the five invariants and publishes only stored state in ${SEQUENCE_COUNT} random sequences`,
  async () => {
    const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
      expect(await runSequence(sequence)).toEqual([]);
    });

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
