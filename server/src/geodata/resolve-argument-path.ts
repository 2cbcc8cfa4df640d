import { resolve } from "node:path";

/** npm runs a script in the package's directory, and puts the directory of the shell in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? "", path);
}
