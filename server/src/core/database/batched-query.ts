import DataLoader from "dataloader";
import type { Database } from "./client";

/**
 * For a query that runs many times a second: the calls of `windowMs` share one statement.
 * `runBatch` returns one result for each input, in the same order.
 */
export function defineBatchedQuery<Input, Result>(
  windowMs: number,
  runBatch: (database: Database, inputs: readonly Input[]) => Promise<Result[]>,
): (database: Database, input: Input) => Promise<Result> {
  const loaderByDatabase = new WeakMap<Database, DataLoader<Input, Result>>();

  return (database, input) => {
    const loader =
      loaderByDatabase.get(database) ??
      new DataLoader<Input, Result>((inputs) => runBatch(database, inputs), {
        cache: false,
        batchScheduleFn: (dispatchBatch) => setTimeout(dispatchBatch, windowMs),
      });
    loaderByDatabase.set(database, loader);
    return loader.load(input);
  };
}
