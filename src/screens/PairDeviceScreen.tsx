export function PairDeviceScreen(): null {
  return null;
}
