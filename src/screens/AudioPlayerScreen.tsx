export function AudioPlayerScreen(): null {
  return null;
}
