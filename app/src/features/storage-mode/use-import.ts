import type { PassProgress } from '@tuckloft/core/backup/pass-progress';
import type { Vault } from '@tuckloft/vault/create-vault';
import { useEffect, useState } from 'react';
import { useAccount } from '../../account/use-account';
import { importSource, type ImportRequest, type ImportResult } from './import-source';

const PROGRESS_INTERVAL_MS = 200;

export type ImportOutcome = ImportResult | { error: unknown };

/** Runs one import at a time. It pauses while `vault` is null, as behind a system picker on Android. */
export function useImport(vault: Vault | null, spaceId: string) {
  const account = useAccount();
  const [request, setRequest] = useState<ImportRequest | null>(null);
  const [progress, setProgress] = useState<PassProgress | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  useEffect(() => {
    if (!request || !vault) return;
    const controller = new AbortController();
    const { signal } = controller;
    let nextUpdateAtMs = 0;

    function onProgress(latestProgress: PassProgress) {
      if (signal.aborted || account.clock.now() < nextUpdateAtMs) return;
      nextUpdateAtMs = account.clock.now() + PROGRESS_INTERVAL_MS;
      setProgress(latestProgress);
    }

    function finishImport(finalOutcome: ImportOutcome) {
      if (signal.aborted) return;
      setOutcome(finalOutcome);
      setRequest(null);
    }

    importSource(request, { account, vault, spaceId, signal, onProgress }).then(
      finishImport,
      (error: unknown) => finishImport({ error }),
    );
    return () => controller.abort();
  }, [account, request, spaceId, vault]);

  return {
    isRunning: request !== null,
    progress,
    outcome,
    startImport(newRequest: ImportRequest) {
      setProgress(null);
      setOutcome(null);
      setRequest(newRequest);
    },
    stopImport: () => setRequest(null),
  };
}
