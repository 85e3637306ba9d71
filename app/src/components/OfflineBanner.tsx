import { useIsOffline } from '../account/use-is-offline';
import { Notice } from '../kit/Notice';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  detail?: string;
}

/** Renders nothing while the hub answers promptly. */
export function OfflineBanner({ detail = 'Showing what was saved earlier.' }: OfflineBannerProps) {
  if (!useIsOffline()) return null;
  return <Notice isInset icon="offline" message={`Offline. ${detail}`} />;
}
