import {
  createPhotoPlatform,
  type PhotoPlatform,
  type PhotoPlatformParts,
} from '@tuckloft/app/src/features/photos/photo-platform';
import { createBrowserDirectories } from './browser-directories';
import { openBrowserPreviewStore } from './browser-preview-store';
import { readVideoFrame } from './video-frame';

function subscribeToKeys(listener: (key: string) => void): () => void {
  const handleKeyDown = ({ key, target, altKey, ctrlKey, metaKey }: KeyboardEvent) => {
    // A focused player seeks with the arrow keys.
    if (!(target instanceof HTMLMediaElement || altKey || ctrlKey || metaKey)) listener(key);
  };
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
}

export function createBrowserPhotoParts(): PhotoPlatformParts {
  return {
    gallery: null,
    directories: createBrowserDirectories(),
    openPreviewStore: openBrowserPreviewStore,
    readVideoFrame,
    subscribeToKeys,
  };
}

export function createBrowserPhotoPlatform(): PhotoPlatform {
  return createPhotoPlatform(createBrowserPhotoParts());
}
