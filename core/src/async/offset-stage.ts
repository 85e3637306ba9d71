/**
 * One stage of a pipeline that works through a file. Its steps run one at a time, and each covers
 * all that was requested before it began. After a failed step, none runs.
 */
export interface OffsetStage {
  requestOffset(endOffset: number): void;
  /** Resolves once at most `maxBacklogBytes` are requested but not done. Rejects after a failure. */
  waitForBacklog(maxBacklogBytes: number): Promise<void>;
}

export function createOffsetStage(
  initialOffset: number,
  runStep: (startOffset: number, endOffset: number) => Promise<unknown>,
): OffsetStage {
  let requestedOffset = initialOffset;
  let doneOffset = initialOffset;
  /** A failed step stays here, for every later wait to receive. */
  let runningStep: Promise<void> | null = null;
  let hasFailed = false;

  async function completeStep(endOffset: number): Promise<void> {
    await runStep(doneOffset, endOffset);
    doneOffset = endOffset;
    runningStep = null;
    startNextStep();
  }

  function startNextStep(): void {
    if (runningStep || doneOffset === requestedOffset) return;
    runningStep = completeStep(requestedOffset);
    runningStep.catch(() => (hasFailed = true));
  }

  return {
    requestOffset(endOffset) {
      requestedOffset = Math.max(requestedOffset, endOffset);
      startNextStep();
    },
    async waitForBacklog(maxBacklogBytes) {
      while (hasFailed || requestedOffset - doneOffset > maxBacklogBytes) await runningStep;
    },
  };
}
