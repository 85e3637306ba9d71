import { openEditorSession, type EditorSession } from '@tuckloft/core/text/editor-session';
import { useEffect, useState } from 'react';
import { useAccount } from '../../../account/use-account';

/** Both fields are absent while the file loads. Unmounting saves the draft. */
export function useEditorSession(fileId: string): { session?: EditorSession; error?: unknown } {
  const account = useAccount();
  const [result, setResult] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    openEditorSession(account, fileId, signal).then(
      (session) => {
        if (signal.aborted) return session.close();
        signal.addEventListener('abort', () => void session.close());
        setResult({ session });
      },
      (error: unknown) => signal.aborted || setResult({ error }),
    );
    return () => controller.abort();
  }, [account, fileId]);

  return result;
}
