export function DownloadsScreen(): null {
  return null;
}
