/** Long work that yields after each record, so that its caller may let the interface run in between. */
export type Steps<Result = void> = Generator<void, Result, void>;

export function atOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Short enough for a tap or an animation to get through, and long enough that the pauses add little. */
const SLICE_MS = 40;

export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    const until = Date.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (Date.now() < until);
    await new Promise(resolve => setTimeout(resolve));
  }
}

export function* mapInSteps<Item, Result>(
  items: Iterable<Item>,
  change: (item: Item, position: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(change(item, results.length));
    yield;
  }
  return results;
}
