import { createPhotoPlatform } from '@tuckloft/app/src/features/photos/photo-platform';
import { createBrowserPhotoParts } from '@tuckloft/browser/src/photos/browser-photo-platform';
import { SampleGallery } from './sample-gallery';

export function createDevPhotoPlatform() {
  const gallery = new SampleGallery();
  return createPhotoPlatform({
    ...createBrowserPhotoParts(),
    gallery,
    // Stands for a user who allows access on the system's page.
    openSystemSettings: async () => gallery.setPermission('granted'),
  });
}
