export function ReviewEditorScreen(): null {
  return null;
}
