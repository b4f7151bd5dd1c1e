export type Permission = 'location' | 'camera' | 'notifications';

/** `askable`: the phone will still show its prompt. `blocked`: only its settings can grant it. */
export type PermissionStatus =
  'granted' | 'askable' | 'blocked' | 'unavailable';

export interface PermissionService {
  check: (permission: Permission) => Promise<PermissionStatus>;
  request: (permission: Permission) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}
