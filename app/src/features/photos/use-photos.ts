import type { BackupState } from '@tuckloft/core/backup/backup-state';
import type { PhotoServices } from '@tuckloft/core/backup/photo-services';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../kit/use-required-context';

export const PhotosContext = createContext<PhotoServices | null>(null);

export function usePhotos(): PhotoServices {
  return useRequiredContext(PhotosContext, 'PhotosContext');
}

export function useBackupState<Selected>(selectState: (state: BackupState) => Selected): Selected {
  return useStore(usePhotos().backup.store, selectState);
}
