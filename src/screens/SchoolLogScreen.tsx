export function SchoolLogScreen(): null {
  return null;
}
