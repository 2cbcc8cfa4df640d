import DataLoader from "dataloader";
import type { Database } from "./client";

/**
 * For a query that runs many times a second: the calls of `windowMs` share one statement.
 * With 0, those of one turn of the event loop do.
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
        batchScheduleFn: (dispatchBatch) =>
          windowMs > 0 ? setTimeout(dispatchBatch, windowMs) : setImmediate(dispatchBatch),
      });
    loaderByDatabase.set(database, loader);
    return loader.load(input);
  };
}
