export function ScanBookScreen(): null {
  return null;
}
