import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_10_API_LEVEL = 29;

/** From Android 10, reads of photos and videos have their GPS blanked without this permission. */
export async function isLocationRedacted(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_10_API_LEVEL) return false;
  return !(await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_MEDIA_LOCATION));
}

/** Granting the permission changes the bytes that a read returns, so it makes a new revision. */
export function formatRevision(fields: (number | null)[], isRedacted: boolean): string {
  return [...fields, isRedacted ? 'redacted' : 'whole'].join(':');
}
