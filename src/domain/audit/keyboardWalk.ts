/** The neighbouring keys of each character by direction, each without and with Shift (`wW`); null at an edge. */
export type KeyboardGraph = Readonly<Record<string, readonly (string | null)[]>>;

const RUN_LENGTH = 3;
/** Fewer keys in straight runs occur by chance in generated passwords. */
const MIN_WALK_LENGTH = 8;
/** Leaves room for a year and a symbol. More characters than this can be strong by themselves. */
const MAX_OTHER_CHARACTER_COUNT = 5;

/**
 * Returns every sequence of three keys in a straight line on one of `graphs`. Shift may change only after the
 * first key, as in `Qwe`: other changes are far more common in random text than in typed walks.
 */
export function collectKeyRuns(graphs: readonly KeyboardGraph[]): ReadonlySet<string> {
  const keyRuns = new Set<string>();
  for (const graph of graphs) {
    for (const [first, neighbours] of Object.entries(graph)) {
      neighbours.forEach((neighbour, direction) => {
        Array.from(neighbour ?? '').forEach((second, shiftIndex) => {
          const third = graph[second]?.[direction]?.[shiftIndex];
          if (third) keyRuns.add(first + second + third);
        });
      });
    }
  }
  return keyRuns;
}

/**
 * True when `password` consists mostly of straight runs of keys, such as `2wsx3edc4rfv!`. zxcvbn rates each
 * run as an independent choice, and so accepts three of them.
 */
export function isKeyboardWalk(password: string, keyRuns: ReadonlySet<string>): boolean {
  return consistsOfRuns(password, keyRuns) || consistsOfRuns(deinterleaveText(password), keyRuns);
}

/** Returns the characters at even indexes, then those at odd ones: a zigzag such as `3e4r5t` gives two runs. */
function deinterleaveText(text: string): string {
  return text.replace(/(.).?/g, '$1') + text.replace(/.(.?)/g, '$1');
}

function consistsOfRuns(password: string, keyRuns: ReadonlySet<string>): boolean {
  const isInRun = new Array<boolean>(password.length).fill(false);
  for (let index = 0; index + RUN_LENGTH <= password.length; index += 1) {
    if (keyRuns.has(password.slice(index, index + RUN_LENGTH))) isInRun.fill(true, index, index + RUN_LENGTH);
  }
  const walkLength = isInRun.filter(Boolean).length;
  return walkLength >= MIN_WALK_LENGTH && password.length - walkLength <= MAX_OTHER_CHARACTER_COUNT;
}
