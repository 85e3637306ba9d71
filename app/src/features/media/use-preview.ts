import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { PreviewSize } from '@tuckloft/core/contract/node/media-routes';
import type { PreviewHandle } from '@tuckloft/core/ports/preview-store';
import { isConnectivityError, runWithRetries } from '@tuckloft/core/transfers/retries';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../account/use-account';
import { usePhotos } from '../photos/use-photos';
import { useFrameSupplier } from './use-frame-supplier';

interface Preview {
  uri: string | null;
  error: unknown;
}

const LOADING_PREVIEW: Preview = { uri: null, error: null };

/** Loads a preview from the cache or the node. A failed load restarts when the node comes back. */
export function usePreview(file: FileEntry | undefined, size: PreviewSize): Preview {
  const { clock, nodes } = useAccount();
  const { previews } = usePhotos();
  const { id, spaceId, contentHash, category } = file ?? {};
  const [result, setResult] = useState<Preview & { contentHash: string }>();
  const [restartCount, setRestartCount] = useState(0);
  const preview = result && result.contentHash === contentHash ? result : LOADING_PREVIEW;

  const isReachable = useStore(
    nodes.store,
    (state) => state.isHubReachable && nodes.findSpace(spaceId ?? '')?.node.status === 'online',
  );
  const [wasReachable, setWasReachable] = useState(isReachable);
  if (isReachable !== wasReachable) {
    setWasReachable(isReachable);
    if (isReachable && preview.error) setRestartCount(restartCount + 1);
  }

  const supplyFrame = useFrameSupplier();
  const supplyFileFrame = useEffectEvent(async () => file && supplyFrame(file));

  useEffect(() => {
    if (!id || !spaceId || !contentHash || (category !== 'image' && category !== 'video')) return;
    const controller = new AbortController();
    const { signal } = controller;
    let handle: PreviewHandle | undefined;
    const showError = (error: unknown) => {
      if (!signal.aborted) setResult({ contentHash, uri: null, error });
    };
    const openStoredPreview = () =>
      previews.openPreview({ id, spaceId, contentHash }, size, signal);
    const openPreview = () =>
      openStoredPreview().catch(async (error: unknown) => {
        if (!hasErrorCode(error, 'unsupported') || signal.aborted || !(await supplyFileFrame()))
          throw error;
        return openStoredPreview();
      });
    runWithRetries(openPreview, {
      clock,
      signal,
      shouldRetry: isConnectivityError,
      onRetry: showError,
    }).then((openedHandle) => {
      handle = openedHandle;
      if (signal.aborted) handle.release();
      else setResult({ contentHash, uri: handle.uri, error: null });
    }, showError);
    return () => {
      controller.abort();
      handle?.release();
      setResult(undefined);
    };
  }, [previews, clock, id, spaceId, contentHash, category, size, restartCount]);

  return preview;
}
