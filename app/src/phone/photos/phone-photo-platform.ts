import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { createPhotoPlatform, type PhotoPlatform } from '../../features/photos/photo-platform';
import { scheduleBackgroundBackup } from './background-backup';
import { createPhoneDirectories } from './phone-directories';
import { createPhoneGallery } from './phone-gallery';
import { openPhonePreviewStore } from './phone-preview-store';
import { readVideoFrame } from './video-frame';

function keepAwake(): () => void {
  const tag = createUuid();
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}

export function createPhonePhotoPlatform(): PhotoPlatform {
  return createPhotoPlatform({
    gallery: createPhoneGallery(),
    directories: createPhoneDirectories(),
    openPreviewStore: openPhonePreviewStore,
    readVideoFrame,
    keepAwake,
    scheduleBackgroundBackup,
    openSystemSettings: () => Linking.openSettings(),
  });
}
