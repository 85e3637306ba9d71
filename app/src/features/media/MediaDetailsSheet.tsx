import { skipToken, useQuery } from '@tanstack/react-query';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatPlaybackTime } from '@tuckloft/core/format/format-duration';
import { getParentPath } from '@tuckloft/core/rules/paths';
import { useAccount } from '../../account/use-account';
import { joinDetails } from '../../format/join-details';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { Sheet } from '../../kit/Sheet';
import { useSpace } from '../../queries/nodes';
import { getLocationLabel } from '../spaces/space-selection';
import { formatTakenAt } from './format-taken-at';
import type { ViewerItem } from './viewer-item';

interface MediaDetailsSheetProps {
  item: ViewerItem;
  onClose(): void;
}

export function MediaDetailsSheet({ item, onClose }: MediaDetailsSheetProps) {
  const { getSpaceConnection } = useAccount();
  const { file } = item;
  const storedAt = useSpace(file?.spaceId);
  const takenAt = formatTakenAt(item);
  const { data: details, isError } = useQuery({
    queryKey: ['media-details', file?.id, file?.version],
    queryFn: file
      ? ({ signal }) =>
          getSpaceConnection(file.spaceId).call('GET /files/:id/media', { id: file.id }, { signal })
      : skipToken,
  });
  const location = details?.location;

  return (
    <Sheet title="Details" onClose={onClose}>
      <FormGroup
        note={
          isError ? 'The camera and location could not be fetched from your device.' : undefined
        }
      >
        {takenAt && <FormRow icon="calendar" label={takenAt.date} detail={takenAt.time} />}
        <FormRow
          icon={item.category === 'other' ? 'file' : item.category}
          label={item.name}
          detail={formatSize(item)}
        />
        {details?.camera ? <FormRow icon="camera" label={details.camera} /> : null}
        {location && (
          <FormRow
            icon="web"
            label={`${location.latitude.toFixed(5)}, ${location.longitude.toFixed(5)}`}
          />
        )}
        {file && storedAt && (
          <FormRow
            icon="storage"
            label={getLocationLabel(storedAt)}
            detail={getParentPath(file.path)}
          />
        )}
      </FormGroup>
    </Sheet>
  );
}

function formatSize({ sizeBytes, file }: ViewerItem): string {
  return joinDetails(
    formatBytes(sizeBytes),
    file?.width && file.height && `${file.width} × ${file.height}`,
    file?.durationMs && formatPlaybackTime(file.durationMs),
  );
}
