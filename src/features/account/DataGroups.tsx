export function DataGroups(): null {
  return null;
}
