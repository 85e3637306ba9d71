import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatCount } from '@tuckloft/core/format/format-count';
import { getParentPath, splitPath } from '@tuckloft/core/rules/paths';
import { QueryContent } from '../../components/QueryContent';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { Notice } from '../../kit/Notice';
import { Sheet } from '../../kit/Sheet';
import { Text } from '../../kit/Text';
import { getNumberedSpaceLabel } from '../spaces/space-selection';
import { useDamagedFiles } from './health-queries';

interface DamagedFilesSheetProps {
  node: StorageNode;
  onClose(): void;
}

export function DamagedFilesSheet({ node, onClose }: DamagedFilesSheetProps) {
  const query = useDamagedFiles(node);
  return (
    <Sheet title="Damaged files" onClose={onClose}>
      <QueryContent query={query} errorTitle="The list could not be loaded">
        {(damage) => <DamagedFileList node={node} {...damage} />}
      </QueryContent>
    </Sheet>
  );
}

interface DamagedFileListProps {
  node: StorageNode;
  files: FileEntry[];
  otherCount: number;
}

function DamagedFileList({ node, files, otherCount }: DamagedFileListProps) {
  if (files.length + otherCount === 0) {
    return <Notice tone="good" message="No damaged files are left." />;
  }
  return (
    <>
      <Text color="muted">
        These no longer match what was stored. Tuckloft repairs them from the second copy, or from a
        phone that still has them. If you have one elsewhere, upload it to the same folder.
      </Text>
      <FormGroup>
        {files.map((file) => (
          <FormRow
            key={file.id}
            icon={file.category === 'other' ? 'file' : file.category}
            label={file.name}
            detail={describeFolder(node, file)}
          />
        ))}
        {otherCount > 0 && (
          <FormRow
            icon="hide"
            label={`${formatCount(otherCount, 'file')} not shown`}
            detail="Other people’s private files and second copies are never named."
          />
        )}
      </FormGroup>
    </>
  );
}

/** "Private › Photos › 2026" */
function describeFolder(node: StorageNode, { spaceId, path }: FileEntry): string {
  const space = node.spaces.find(({ id }) => id === spaceId);
  const spaceLabels = space ? [getNumberedSpaceLabel({ node, space })] : [];
  return [...spaceLabels, ...splitPath(getParentPath(path))].join(' › ');
}
