import { parseArgs } from "node:util";
import { systemClock } from "./core/clock";
import { runDatabaseCommand } from "./core/command";
import { createDatabase } from "./core/database/client";
import { createReviewer } from "./review/create-reviewer";

await runDatabaseCommand(async (pool) => {
  const { values } = parseArgs({
    options: { phone: { type: "string" }, name: { type: "string" } },
  });
  const reviewer = await createReviewer(
    { database: createDatabase(pool), clock: systemClock },
    values,
  );
  console.log(`${reviewer.name} can now sign in as a reviewer with ${reviewer.phone}.`);
});
