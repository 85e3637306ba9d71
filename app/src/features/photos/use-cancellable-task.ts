import { useState } from 'react';

export interface RunningTask {
  doneCount: number;
  totalCount: number;
  cancel(): void;
}

interface TaskControls {
  signal: AbortSignal;
  onProgress(doneCount: number): void;
}

/** Tracks the progress of one long operation. `task` is null while none runs. */
export function useCancellableTask() {
  const [task, setTask] = useState<RunningTask | null>(null);

  async function runTask<Result>(
    totalCount: number,
    operation: (controls: TaskControls) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const cancel = () => controller.abort();
    const onProgress = (doneCount: number) => setTask({ doneCount, totalCount, cancel });
    onProgress(0);
    try {
      return await operation({ signal: controller.signal, onProgress });
    } finally {
      setTask(null);
    }
  }

  return { task, runTask };
}
