import { useQuery } from '@tanstack/react-query';
import type { Gallery } from '@tuckloft/core/ports/gallery';
import { useState } from 'react';
import { Button } from '../../../kit/Button';
import { ErrorState } from '../../../kit/ErrorState';
import { FormGroup } from '../../../kit/FormGroup';
import { ListRow } from '../../../kit/ListRow';
import { LoadingState } from '../../../kit/LoadingState';
import { SelectionMark } from '../../../kit/SelectionMark';
import { Sheet } from '../../../kit/Sheet';
import { useBackupSettings } from './use-backup-settings';

interface AlbumSheetProps {
  gallery: Gallery;
  onClose(): void;
}

export function AlbumSheet({ gallery, onClose }: AlbumSheetProps) {
  const { settings, updateSettings } = useBackupSettings();
  const [chosenIds, setChosenIds] = useState(settings.albumIds);
  const albums = useQuery({
    queryKey: ['gallery-albums'],
    queryFn: async () =>
      (await gallery.listAlbums()).sort((left, right) => left.title.localeCompare(right.title)),
  });

  function toggleAlbum(albumId: string) {
    const otherIds = chosenIds?.filter((id) => id !== albumId) ?? [];
    setChosenIds(chosenIds?.includes(albumId) ? otherIds : [...otherIds, albumId]);
  }

  function saveChoice() {
    updateSettings({ albumIds: chosenIds });
    onClose();
  }

  return (
    <Sheet
      title="Albums to back up"
      onClose={onClose}
      footer={<Button label="Save" isDisabled={chosenIds?.length === 0} onPress={saveChoice} />}
    >
      <FormGroup>
        <AlbumRow
          title="All photos and videos"
          isChosen={chosenIds === null}
          onPress={() => setChosenIds(null)}
        />
      </FormGroup>
      {albums.isPending && <LoadingState />}
      {albums.isError && (
        <ErrorState
          title="Albums could not be read"
          error={albums.error}
          onRetry={albums.refetch}
        />
      )}
      {albums.data?.length ? (
        <FormGroup title="Only these albums" note="What is already backed up stays on your device.">
          {albums.data.map(({ id, title }) => (
            <AlbumRow
              key={id}
              title={title}
              isChosen={chosenIds?.includes(id) ?? false}
              onPress={() => toggleAlbum(id)}
            />
          ))}
        </FormGroup>
      ) : null}
    </Sheet>
  );
}

interface AlbumRowProps {
  title: string;
  isChosen: boolean;
  onPress(): void;
}

function AlbumRow({ isChosen, ...rowProps }: AlbumRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChosen}
      trailing={<SelectionMark isSelected={isChosen} />}
      {...rowProps}
    />
  );
}
