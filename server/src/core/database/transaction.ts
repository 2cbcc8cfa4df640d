import type { AppContext } from "../../context";
import type { Realtime } from "../realtime/realtime";

/** The parameter type of a function that takes row locks or must commit with its caller. */
export interface TransactionContext extends AppContext {
  isTransaction: true;
}

/** Runs `operation` in one transaction. Its realtime calls take effect after the commit. */
export async function runInTransaction<Result>(
  context: AppContext,
  operation: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const afterCommitCallbacks: (() => void)[] = [];
  const realtime: Realtime = {
    emit: (...parameters) => afterCommitCallbacks.push(() => context.realtime.emit(...parameters)),
    disconnectSessions: (sessionIds) =>
      afterCommitCallbacks.push(() => context.realtime.disconnectSessions(sessionIds)),
  };

  const result = await context.database.transaction((database) =>
    operation({ ...context, database, realtime, isTransaction: true }),
  );
  for (const callback of afterCommitCallbacks) callback();
  return result;
}
