export function NarrationNotice(): null {
  return null;
}
