/** A release that changes a stored shape takes a new prefix and migrates the keys under this one. */
const FORMAT_PREFIX = "v1/";

/** Sign-out deletes every key under this prefix. */
export const USER_PREFIX = `${FORMAT_PREFIX}user/`;

export const ACCOUNT_KEY = `${FORMAT_PREFIX}account`;
export const DEVICE_VALUE_PREFIX = `${FORMAT_PREFIX}device/value/`;
export const USER_VALUE_PREFIX = `${USER_PREFIX}value/`;
export const OUTBOX_PREFIX = `${USER_PREFIX}outbox/`;
export const MANIFEST_KEY = `${USER_PREFIX}replica/manifest`;
export const SEGMENT_PREFIX = `${USER_PREFIX}replica/segment/`;

export function filterKeys(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix));
}
