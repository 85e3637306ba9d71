import { useQuery } from '@tanstack/react-query';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { toEditorText } from '@tuckloft/core/text/editor-text';
import { readTextFile } from '@tuckloft/core/text/text-file';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../account/use-account';
import { ErrorState } from '../../../kit/ErrorState';
import { LoadingState } from '../../../kit/LoadingState';
import { Sheet } from '../../../kit/Sheet';
import { Text } from '../../../kit/Text';
import { spacing } from '../../../theme/metrics';
import { openFileContent } from '../space-source';

export function TextPreviewSheet({ file, onClose }: { file: FileEntry; onClose(): void }) {
  const account = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['file-text', file.id, file.version],
    queryFn: ({ signal }) => readTextFile(openFileContent(account, file), signal),
    select: toEditorText,
    gcTime: 0,
  });

  function renderText() {
    if (error)
      return <ErrorState title="This version cannot be shown" error={error} onRetry={refetch} />;
    if (data === undefined) return <LoadingState />;
    return (
      <Text variant="code" color={data ? 'text' : 'muted'} selectable style={styles.text}>
        {data || 'This version is empty.'}
      </Text>
    );
  }
  return (
    <Sheet title={`Version ${file.version}`} onClose={onClose}>
      {renderText()}
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160, paddingHorizontal: spacing.sm } });
