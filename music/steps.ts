/** A long computation, which yields wherever its caller may pause it. */
export type Steps<Result> = Generator<void, Result, void>;

/** Runs `steps` to the end without a pause. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** `items.map`, with one step for each item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    yield;
  }
  return results;
}
