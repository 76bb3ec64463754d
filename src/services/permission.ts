/** `askable` can still show Android's prompt; `blocked` can be changed only in system settings. */
export type Permission = "granted" | "askable" | "blocked";

export interface PermissionGate {
  checkPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}
