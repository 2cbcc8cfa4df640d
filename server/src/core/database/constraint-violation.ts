import pg from "pg";

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === constraintName
  );
}
