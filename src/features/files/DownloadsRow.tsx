export function DownloadsRow(): null {
  return null;
}
