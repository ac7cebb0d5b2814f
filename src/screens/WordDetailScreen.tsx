export function WordDetailScreen(): null {
  return null;
}
