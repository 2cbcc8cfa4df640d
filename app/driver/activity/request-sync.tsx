export function RequestSync(): null {
  return null;
}
