import { Linking } from 'react-native';
import { createPhotoPlatform, type PhotoPlatform } from '../../features/photos/photo-platform';
import { scheduleBackgroundBackup } from './background-backup';
import { createPhoneDirectories } from './phone-directories';
import { createPhoneGallery } from './phone-gallery';
import { openPhonePreviewStore } from './phone-preview-store';

export function createPhonePhotoPlatform(): PhotoPlatform {
  return createPhotoPlatform({
    gallery: createPhoneGallery(),
    directories: createPhoneDirectories(),
    openPreviewStore: openPhonePreviewStore,
    scheduleBackgroundBackup,
    openSystemSettings: () => Linking.openSettings(),
  });
}
