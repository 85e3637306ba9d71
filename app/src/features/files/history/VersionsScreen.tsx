import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { isTextFile } from '@tuckloft/core/text/text-file';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../account/use-account';
import { useNow } from '../../../account/use-now';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { formatDateTime } from '../../../format/format-date';
import { joinDetails } from '../../../format/join-details';
import { Button } from '../../../kit/Button';
import { Divider } from '../../../kit/Divider';
import { ErrorState } from '../../../kit/ErrorState';
import { ListRow } from '../../../kit/ListRow';
import { LoadingState } from '../../../kit/LoadingState';
import { Screen } from '../../../kit/Screen';
import { Text } from '../../../kit/Text';
import { useToast } from '../../../kit/toast/use-toast';
import type { ScreenProps } from '../../../navigation/screen-params';
import { useSpace } from '../../../queries/nodes';
import { sizes, spacing } from '../../../theme/metrics';
import { useForegroundTask } from '../actions/use-foreground-task';
import { useOpenContent } from '../actions/use-open-content';
import { useRunChange } from '../actions/use-run-change';
import { EntryPicture } from '../entries/EntryPicture';
import { openFileContent } from '../space-source';
import { getFileQueryKey } from '../use-file';
import { describeExpiry } from './describe-expiry';
import { TextPreviewSheet } from './TextPreviewSheet';
import { useFileHistory, type FileHistory } from './use-file-history';

export function VersionsScreen({ route }: ScreenProps<'Versions'>) {
  const { data, error, isFetching, refetch } = useFileHistory(route.params.fileId);

  function renderHistory() {
    if (data) return <VersionList {...data} />;
    if (isFetching) return <LoadingState />;
    return <ErrorState title="Versions could not be loaded" error={error} onRetry={refetch} />;
  }
  return (
    <Screen
      layout="scroll"
      title="Version history"
      banner={<OfflineBanner detail="Connect to see or restore versions." />}
    >
      {renderHistory()}
    </Screen>
  );
}

function VersionList({ file, versions }: FileHistory) {
  const account = useAccount();
  const nowMs = useNow();
  const { showError } = useToast();
  const canRestore = useSpace(file.spaceId)?.space.access === 'readwrite';
  const runChange = useRunChange(getFileQueryKey(file.id));
  const { runTask, taskDialog } = useForegroundTask();
  const openContent = useOpenContent(runTask);
  const [previewedVersion, setPreviewedVersion] = useState<FileEntry | null>(null);

  async function storeVersion({ id, version }: FileEntry) {
    await account
      .getSpaceConnection(file.spaceId)
      .call('POST /files/:id/versions/restore', { id, version });
    return 'done' as const;
  }

  function restoreVersion(version: FileEntry) {
    runChange(storeVersion(version), `Restored version ${version.version}`).catch(showError);
  }

  function openVersion(version: FileEntry) {
    if (isTextFile(version)) setPreviewedVersion(version);
    else openContent(openFileContent(account, version));
  }

  function renderRow(version: FileEntry, note: string) {
    const restoreButton = canRestore && version !== file && (
      <Button
        variant="plain"
        size="small"
        label="Restore"
        onPress={() => restoreVersion(version)}
      />
    );
    return (
      <Fragment key={version.version}>
        <ListRow
          title={formatDateTime(version.modifiedAt)}
          detail={joinDetails(formatBytes(version.sizeBytes), version.modifiedByDevice)}
          actions={restoreButton}
          onPress={() => openVersion(version)}
        >
          <Text variant="caption" color={version === file ? 'accent' : 'muted'}>
            {joinDetails(`Version ${version.version}`, note)}
          </Text>
        </ListRow>
        <Divider inset={spacing.gutter} />
      </Fragment>
    );
  }

  return (
    <View style={styles.column}>
      <View style={styles.summary}>
        <EntryPicture entry={file} file={file} size={72} />
        <Text variant="title" isCentered numberOfLines={2}>
          {file.name}
        </Text>
      </View>
      {renderRow(file, 'Current')}
      {versions.map((version) => renderRow(version, describeExpiry(version.expiresAt, nowMs)))}
      <Text variant="caption" color="muted" style={styles.note}>
        Each save keeps the version before it for 30 days. Restoring one keeps the current version
        too.
      </Text>
      {previewedVersion && (
        <TextPreviewSheet file={previewedVersion} onClose={() => setPreviewedVersion(null)} />
      )}
      {taskDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.columnWidth },
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.gutter },
  note: { padding: spacing.gutter },
});
