export function AddBookByHandScreen(): null {
  return null;
}
