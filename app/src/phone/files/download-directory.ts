import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { pickDirectory } from './pick-directory';

const STORAGE_KEY = 'downloadDirectoryUri';

/**
 * iOS shows the app's documents in its Files app. Android does not, so there the user grants a
 * directory. Resolves to null until they have, and once that directory is gone.
 */
export async function getDownloadDirectory(): Promise<Directory | null> {
  if (Platform.OS === 'ios') {
    const directory = new Directory(Paths.document, 'Downloads');
    directory.create({ idempotent: true });
    return directory;
  }
  const uri = await AsyncStorage.getItem(STORAGE_KEY);
  const directory = uri === null ? null : new Directory(uri);
  return directory?.exists ? directory : null;
}

export async function chooseDownloadDirectory(): Promise<boolean> {
  const directory = await pickDirectory();
  if (directory) await AsyncStorage.setItem(STORAGE_KEY, directory.uri);
  return directory !== null;
}
