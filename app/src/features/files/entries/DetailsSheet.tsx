import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { getParentPath, splitExtension } from '@tuckloft/core/rules/paths';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../../format/format-date';
import { FormGroup } from '../../../kit/FormGroup';
import { FormRow } from '../../../kit/FormRow';
import { Sheet } from '../../../kit/Sheet';
import { Text } from '../../../kit/Text';
import { spacing } from '../../../theme/metrics';
import type { BrowserEntry, BrowserSource } from '../browser/browser-source';
import { describeLocation } from './describe-entry';
import { EntryPicture } from './EntryPicture';

const KIND_NOUNS = {
  image: 'image',
  video: 'video',
  music: 'audio',
  document: 'document',
  other: 'file',
};

function describeKind({ isFolder, name, category }: BrowserEntry): string {
  if (isFolder) return 'Folder';
  const format = splitExtension(name).extension.slice(1).toUpperCase();
  return format ? `${format} ${KIND_NOUNS[category]}` : 'File';
}

interface DetailsSheetProps<Entry extends BrowserEntry> {
  source: BrowserSource<Entry>;
  entry: Entry;
  onClose(): void;
}

export function DetailsSheet<Entry extends BrowserEntry>({
  source,
  entry,
  onClose,
}: DetailsSheetProps<Entry>) {
  const file = source.getSpaceFile?.(entry);
  return (
    <Sheet title="Details" onClose={onClose}>
      <View style={styles.summary}>
        <EntryPicture entry={entry} file={file} size={96} />
        <Text variant="bodyStrong" isCentered selectable style={styles.name}>
          {entry.name}
        </Text>
      </View>
      <FormGroup>
        <FormRow label="Kind" value={describeKind(entry)} />
        {!entry.isFolder && <FormRow label="Size" value={formatBytes(entry.sizeBytes)} />}
        <FormRow label="Where" value={describeLocation(source.title, getParentPath(entry.path))} />
        {entry.modifiedAt ? (
          <FormRow label="Modified" value={formatDateTime(entry.modifiedAt)} />
        ) : null}
        {file?.modifiedByDevice ? (
          <FormRow label="Changed on" value={file.modifiedByDevice} />
        ) : null}
      </FormGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md },
  name: { alignSelf: 'stretch' },
});
