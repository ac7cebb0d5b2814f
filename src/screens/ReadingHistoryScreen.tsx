export function ReadingHistoryScreen(): null {
  return null;
}
