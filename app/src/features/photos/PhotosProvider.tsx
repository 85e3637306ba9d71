import { useQuery } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { useAccount } from '../../account/use-account';
import { ErrorState } from '../../kit/ErrorState';
import { useForegroundEffect } from '../../platform/use-foreground-effect';
import { usePlatform } from '../../platform/use-platform';
import { PhotosContext, useBackupState, usePhotos } from './use-photos';

/** Provides the signed-in account's backup service and preview cache. */
export function PhotosProvider({ children }: PropsWithChildren) {
  const account = useAccount();
  const { photos } = usePlatform();
  const services = useQuery({
    queryKey: ['photo-services'],
    queryFn: () => photos.getServices(account),
    staleTime: 'static',
    structuralSharing: false,
  });
  if (services.isError) {
    return (
      <ErrorState
        title="Saved data could not be opened"
        error={services.error}
        onRetry={services.refetch}
      />
    );
  }
  if (!services.data) return null;
  return (
    <PhotosContext value={services.data}>
      <BackupTriggers />
      {children}
    </PhotosContext>
  );
}

/** Starts a pass when the app comes to the foreground, and keeps the background task scheduled. */
function BackupTriggers() {
  const { logger } = useAccount();
  const { scheduleBackgroundBackup } = usePlatform().photos;
  const { backup } = usePhotos();
  const isEnabled = useBackupState((state) => state.settings.enabled);

  useEffect(() => void backup.runAutomaticPass(), [backup]);
  useForegroundEffect(() => void backup.runAutomaticPass());
  useEffect(() => {
    scheduleBackgroundBackup?.(isEnabled).catch((err: unknown) =>
      logger.error({ err }, 'failed to schedule the background backup'),
    );
  }, [scheduleBackgroundBackup, isEnabled, logger]);
  return null;
}
