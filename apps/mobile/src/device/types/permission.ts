/** `undetermined` means that a request shows the prompt; only the system settings undo `denied`. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type Permission = {
  getStatus: () => Promise<PermissionStatus>;
  /** Shows the system prompt when the status is `undetermined`. Resolves to the new status. */
  request: () => Promise<PermissionStatus>;
};
