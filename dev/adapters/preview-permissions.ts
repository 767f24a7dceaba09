export const DENY_PERMISSIONS_KEY = "paraph-preview-deny-permissions";

/** Set `DENY_PERMISSIONS_KEY` in localStorage and reload to refuse the camera and notifications. */
export function arePermissionsDenied(): boolean {
  return localStorage.getItem(DENY_PERMISSIONS_KEY) !== null;
}
