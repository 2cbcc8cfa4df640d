import { runDatabaseCommand } from "./core/command";
import { prepareDatabase } from "./prepare-database";

await runDatabaseCommand(prepareDatabase);
console.log("The database is up to date.");
