export function PublicItemsRow(): null {
  return null;
}
