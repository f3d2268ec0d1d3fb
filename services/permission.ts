/** `undetermined` means that a request shows the system prompt. After `denied`, only Settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  requestAccess(): Promise<PermissionStatus>;
}
