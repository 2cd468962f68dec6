export function ConflictList(): null {
  return null;
}
