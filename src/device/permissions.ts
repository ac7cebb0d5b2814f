export type PermissionName = 'camera' | 'microphone';

/** `unavailable`: the system lacks the feature. A missing camera can still be `granted`. */
export type PermissionStatus = 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  /** Never prompts. A permission that has not been requested yet is `denied`. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the user has already decided. */
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
