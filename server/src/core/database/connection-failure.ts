import pg from "pg";

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const NETWORK_ERROR_CODE = /^E(CONN\w+|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN)$/;
// pg raises these errors without a code.
const DRIVER_MESSAGE = /^Connection terminated|^timeout exceeded when trying|is not queryable$/;

/** True when a server was unreachable, overloaded or dropped the connection, so a retry may succeed. */
export function isConnectionFailure(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === "FATAL" || UNAVAILABLE_SQLSTATE.test(error.code ?? "");
  }
  if (!(error instanceof Error)) return false;
  if ("code" in error && NETWORK_ERROR_CODE.test(String(error.code))) return true;
  return error.cause ? isConnectionFailure(error.cause) : DRIVER_MESSAGE.test(error.message);
}
