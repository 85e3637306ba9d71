import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { useState } from 'react';
import { useAccount } from '../../../account/use-account';
import { formatError } from '../../../format/format-error';
import { EmptyState } from '../../../kit/EmptyState';
import { ErrorState } from '../../../kit/ErrorState';
import { LoadingState } from '../../../kit/LoadingState';
import { Screen } from '../../../kit/Screen';
import type { ScreenProps } from '../../../navigation/screen-params';
import { usePlatform } from '../../../platform/use-platform';
import { useForegroundTask } from '../actions/use-foreground-task';
import { useOpenContent } from '../actions/use-open-content';
import { openFileContent } from '../space-source';
import { useFile } from '../use-file';
import { TextEditor } from './TextEditor';
import { useEditorSession } from './use-editor-session';

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { fileId } = route.params;
  const [loadCount, setLoadCount] = useState(0);
  return (
    <EditorLoader
      key={`${fileId}:${loadCount}`}
      fileId={fileId}
      onReload={() => setLoadCount(loadCount + 1)}
    />
  );
}

function EditorLoader({ fileId, onReload }: { fileId: string; onReload(): void }) {
  const { session, error } = useEditorSession(fileId);
  const { data: file } = useFile(fileId);
  if (session) return <TextEditor session={session} onReload={onReload} />;

  function renderState() {
    if (!error) return <LoadingState />;
    if (file && hasErrorCode(error, 'unsupported'))
      return <NotEditableState file={file} error={error} />;
    return <ErrorState title="This file could not be opened" error={error} onRetry={onReload} />;
  }
  return <Screen title={file?.name}>{renderState()}</Screen>;
}

function NotEditableState({ file, error }: { file: FileEntry; error: unknown }) {
  const account = useAccount();
  const { downloadManager } = usePlatform().files;
  const { runTask, taskDialog } = useForegroundTask();
  const openContent = useOpenContent(runTask);
  return (
    <EmptyState
      icon="document"
      title="This file cannot be edited here"
      message={`${formatError(error)}.`}
      action={{
        label: downloadManager ? 'Download' : 'Open in another app',
        onPress: () => openContent(openFileContent(account, file)),
      }}
    >
      {taskDialog}
    </EmptyState>
  );
}
