import type { Clock } from "@/device/system";

const MAX_BLOCKING_MS = 24;

export type ProgressListener = (fraction: number) => void;

/** Calls `visit` for each item, pausing whenever the thread has been busy for MAX_BLOCKING_MS. */
export async function forEachWithProgress<Item>(
  clock: Clock,
  items: Item[],
  visit: (item: Item, index: number) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let sliceStartTime = clock.getMonotonicTime();
  for (let index = 0; index < items.length; index++) {
    visit(items[index], index);
    if (clock.getMonotonicTime() - sliceStartTime < MAX_BLOCKING_MS) continue;
    onProgress?.((index + 1) / items.length);
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartTime = clock.getMonotonicTime();
  }
}
