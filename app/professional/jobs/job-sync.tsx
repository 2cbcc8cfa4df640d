export function JobSync(): null {
  return null;
}
