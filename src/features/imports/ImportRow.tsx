export function ImportRow(): null {
  return null;
}
