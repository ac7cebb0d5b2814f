export function WordListScreen(): null {
  return null;
}
