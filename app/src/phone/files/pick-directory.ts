import { Directory } from 'expo-file-system';

/** The codes that expo-file-system derives from its Android and iOS exception names. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Resolves to null when the user cancels. Access outlasts a restart on Android, but not on iOS. */
export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** The id of a top-level Android folder starts with its volume, as in `primary:Trip`. */
export function getDirectoryName(directory: Directory): string {
  return directory.uri.startsWith('content:')
    ? directory.name.replace(/^[^:]*:/, '')
    : directory.name;
}
