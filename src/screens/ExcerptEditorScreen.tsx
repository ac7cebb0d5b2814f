export function ExcerptEditorScreen(): null {
  return null;
}
