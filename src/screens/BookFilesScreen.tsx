export function BookFilesScreen(): null {
  return null;
}
