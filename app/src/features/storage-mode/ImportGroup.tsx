import { GALLERY_SOURCE_ID, PHOTOS_PATH } from '@tuckloft/core/backup/backup-plan';
import type { PassProgress } from '@tuckloft/core/backup/pass-progress';
import { formatCount, formatNumber } from '@tuckloft/core/format/format-count';
import type { BackupDirectories } from '@tuckloft/core/ports/backup-directories';
import { isReadable } from '@tuckloft/core/ports/backup-source';
import type { Gallery } from '@tuckloft/core/ports/gallery';
import { joinPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import type { Vault } from '@tuckloft/vault/create-vault';
import { StyleSheet, View } from 'react-native';
import { formatError } from '../../format/format-error';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { Notice } from '../../kit/Notice';
import { ProgressBar } from '../../kit/ProgressBar';
import { Text } from '../../kit/Text';
import { useToast } from '../../kit/toast/use-toast';
import { usePlatform } from '../../platform/use-platform';
import { spacing } from '../../theme/metrics';
import { useImport, type ImportOutcome } from './use-import';

const TITLE = 'Add to your private space';

interface ImportGroupProps {
  vault: Vault | null;
  spaceId: string;
}

/** Lets the owner copy this phone's photos and folders into their private space on it. */
export function ImportGroup({ vault, spaceId }: ImportGroupProps) {
  const { gallery, directories, openSystemSettings } = usePlatform().photos;
  const { showToast, showError } = useToast();
  const { isRunning, progress, outcome, startImport, stopImport } = useImport(vault, spaceId);

  async function addPhotos(source: Gallery) {
    if ((await source.getPermission()) !== 'granted') await source.requestPermission();
    if (isReadable(await source.getPermission())) {
      return startImport({ sourceId: GALLERY_SOURCE_ID, source, destinationPath: PHOTOS_PATH });
    }
    showToast('Photo access is off', {
      label: 'Open settings',
      onPress: () => void openSystemSettings?.().catch(showError),
    });
  }

  async function addFolder({ pickDirectory, openDirectory }: BackupDirectories) {
    const directory = await pickDirectory();
    if (!directory) return;
    startImport({
      sourceId: directory.uri,
      source: openDirectory(directory.uri),
      destinationPath: joinPath(ROOT_PATH, directory.name),
    });
  }

  if (isRunning) {
    return (
      <FormGroup title={TITLE} note="Keep this screen open. If you stop, what was added stays.">
        <ImportProgress progress={progress} />
        <FormRow tone="accent" label="Stop adding" onPress={stopImport} />
      </FormGroup>
    );
  }
  return (
    <>
      {outcome && <OutcomeNotice outcome={outcome} />}
      <FormGroup
        title={TITLE}
        note="Your other devices can then open them. They are copied, so they take up room twice, and this is not a backup."
      >
        {gallery && (
          <FormRow
            tone="accent"
            icon="photos"
            label="Add photos and videos"
            onPress={() => void addPhotos(gallery).catch(showError)}
          />
        )}
        {directories && (
          <FormRow
            tone="accent"
            icon="uploadFolder"
            label="Add a folder"
            onPress={() => void addFolder(directories).catch(showError)}
          />
        )}
      </FormGroup>
    </>
  );
}

function ImportProgress({ progress }: { progress: PassProgress | null }) {
  const label = progress
    ? `Added ${formatNumber(progress.doneCount)} of ${formatCount(progress.totalCount, 'item')}`
    : 'Looking for new items…';
  return (
    <View style={styles.progress}>
      <Text isTabular>{label}</Text>
      <ProgressBar label={label} value={progress?.fraction ?? 0} total={1} />
    </View>
  );
}

function OutcomeNotice({ outcome }: { outcome: ImportOutcome }) {
  if ('error' in outcome) {
    return <Notice tone="danger" title="Adding stopped" message={formatError(outcome.error)} />;
  }
  const { addedCount, failedItems } = outcome;
  const [firstFailure] = failedItems;
  if (firstFailure) {
    return (
      <Notice
        tone="warning"
        title={`${formatCount(failedItems.length, 'item')} could not be added`}
        message={`${firstFailure.name}: ${firstFailure.error}. Add again to retry.`}
      />
    );
  }
  const message =
    addedCount > 0 ? `Added ${formatCount(addedCount, 'item')}` : 'Nothing new to add';
  return <Notice tone="good" message={message} />;
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, padding: spacing.gutter },
});
