import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForegroundEffect } from '../../platform/use-foreground-effect';
import { usePlatform } from '../../platform/use-platform';
import { useBackupState, usePhotos } from './use-photos';

/** Keeps the backup's counts and permissions current while a screen shows them, also with backup off. */
export function useSourceScan() {
  const { gallery } = usePlatform().photos;
  const { sources } = usePhotos().backup;
  const isEnabled = useBackupState((state) => state.settings.enabled);
  const { refetch, isFetchedAfterMount } = useQuery({
    queryKey: ['backup-scan'],
    queryFn: sources.scanSources,
    structuralSharing: false,
  });

  // While backup is on, its passes scan on these same events.
  useForegroundEffect(() => void (isEnabled || refetch()));
  useEffect(() => {
    if (!isEnabled) return gallery?.subscribe(() => void refetch({ cancelRefetch: false }));
  }, [gallery, isEnabled, refetch]);
  return { hasScanned: isFetchedAfterMount };
}
