import { Directory, Paths } from "expo-file-system";

/** Holds picked images and data exports. Unlike the cache, the system never empties it under a draft. */
export function openUserFileDirectory(): Directory {
  const directory = new Directory(Paths.document, "user-files");
  directory.create({ idempotent: true });
  return directory;
}
