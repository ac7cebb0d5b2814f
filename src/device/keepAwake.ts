export interface KeepAwake {
  /** While enabled, the screen does not dim or lock. The last call wins. */
  setEnabled(isEnabled: boolean): void;
}
