import type { ContentSource } from '@tuckloft/core/gateway/content-gateway';
import { useToast } from '../../../kit/toast/use-toast';
import { usePlatform } from '../../../platform/use-platform';
import { createProgressCounter } from './entry-content';
import type { RunTask } from './use-foreground-task';

/** Returns a function that opens content through the system. */
export function useOpenContent(runTask: RunTask): (content: ContentSource) => void {
  const { openContent, downloadManager } = usePlatform().files;
  const { showError } = useToast();

  return (content) =>
    void runTask('Opening', (task) => {
      // A browser shows its own progress.
      if (downloadManager) return openContent(content, task.signal);
      const countProgress = createProgressCounter(task, content.sizeBytes ?? 0);
      return openContent(countProgress(content), task.signal);
    }).catch(showError);
}
