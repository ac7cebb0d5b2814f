export function PublicItemsScreen(): null {
  return null;
}
