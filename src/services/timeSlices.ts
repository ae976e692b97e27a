import type { Clock } from '../ports';

const TIME_SLICE_MS = 30;

/** As `items.map(mapItem)`, but lets input and rendering run whenever a time slice has elapsed. */
export async function mapInTimeSlices<Item, Result>(
  clock: Clock,
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = clock.getMonotonicTime();
  for (const item of items) {
    results.push(mapItem(item));
    if (clock.getMonotonicTime() - sliceStart < TIME_SLICE_MS) continue;
    await clock.yieldToEventLoop();
    sliceStart = clock.getMonotonicTime();
  }
  return results;
}
