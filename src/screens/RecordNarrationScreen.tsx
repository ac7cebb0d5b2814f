export function RecordNarrationScreen(): null {
  return null;
}
