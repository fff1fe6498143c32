// Half a frame at 60 Hz, which leaves the other half for typing and rendering.
const SLICE_DURATION_MS = 8;

/** Visits `items` in order, returning to the event loop between time slices. Rejects once `signal` aborts. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
  signal?: AbortSignal,
): Promise<void> {
  let sliceStart = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStart >= SLICE_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal?.aborted) throw new Error('forEachInSlices was aborted by signal.');
      sliceStart = Date.now();
    }
    visit(item);
  }
}
