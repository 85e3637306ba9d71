import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../kit/Icon';
import { darkColors } from '../../../theme/colors';
import { radii } from '../../../theme/metrics';
import { FileThumbnail } from '../../media/FileThumbnail';
import type { BrowserEntry } from '../browser/browser-source';
import { FileArtwork, FolderArtwork } from './FileArtwork';

interface EntryPictureProps {
  entry: BrowserEntry;
  /** Gives a picture or video its thumbnail. */
  file?: FileEntry;
  size: number;
}

export function EntryPicture({ entry, file, size }: EntryPictureProps) {
  if (entry.isFolder) return <FolderArtwork size={size} />;
  const artwork = <FileArtwork name={entry.name} category={entry.category} size={size} />;
  if (file?.category !== 'image' && file?.category !== 'video') return artwork;
  return (
    <View style={{ width: size, height: size }}>
      <FileThumbnail file={file} fallback={artwork} style={styles.thumbnail} />
      {file.category === 'video' && (
        <View style={styles.playBadge}>
          <Icon name="play" size={Math.max(12, size / 5)} tint={darkColors.text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.thumbnail },
  playBadge: {
    position: 'absolute',
    start: '6%',
    bottom: '6%',
    padding: 2,
    borderRadius: radii.capsule,
    backgroundColor: darkColors.scrim,
  },
});
