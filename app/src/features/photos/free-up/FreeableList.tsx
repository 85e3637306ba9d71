import type { BackupItem } from '@tuckloft/core/backup/item-ledger';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import type { Gallery } from '@tuckloft/core/ports/gallery';
import { getCategory } from '@tuckloft/core/rules/categories';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../kit/Icon';
import { ListRow } from '../../../kit/ListRow';
import { SelectionMark } from '../../../kit/SelectionMark';
import { VirtualList } from '../../../kit/VirtualList';
import { useLayout } from '../../../theme/use-layout';
import { FileArtwork } from '../../files/entries/FileArtwork';
import { getGridMetrics, TILE_GAP } from '../grid-metrics';
import { MediaTile } from '../MediaTile';

interface FreeableListProps {
  items: BackupItem[];
  /** Draws the items as a photo grid. Without it they are rows. */
  gallery: Gallery | null;
  header: ReactElement;
  isSelected(item: BackupItem): boolean;
  onToggle(item: BackupItem): void;
}

export function FreeableList({ items, gallery, header, isSelected, onToggle }: FreeableListProps) {
  const { columnCount, tileSize } = getGridMetrics(useLayout().contentWidth);

  function renderItem({ item }: { item: BackupItem }) {
    const { assetId, name, type, sizeBytes } = item;
    if (!gallery) {
      return (
        <ListRow
          role="checkbox"
          aria-checked={isSelected(item)}
          title={assetId}
          detail={formatBytes(sizeBytes)}
          leading={<FileArtwork name={name} category={getCategory(name)} size={40} />}
          trailing={<SelectionMark isSelected={isSelected(item)} />}
          onPress={() => onToggle(item)}
        />
      );
    }
    return (
      <View style={styles.cell}>
        <MediaTile
          label={`${name}, ${formatBytes(sizeBytes)}`}
          size={{ width: tileSize, height: tileSize }}
          isSelected={isSelected(item)}
          badge={{ icon: type === 'video' ? 'play' : undefined, text: formatBytes(sizeBytes) }}
          onPress={() => onToggle(item)}
        >
          <Icon name={type === 'video' ? 'video' : 'image'} size={32} color="muted" />
          <Image
            accessibilityLabel=""
            source={{ uri: gallery.getDisplayUri(assetId) }}
            recyclingKey={assetId}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        </MediaTile>
      </View>
    );
  }

  return (
    <VirtualList
      data={items}
      numColumns={gallery ? columnCount : 1}
      keyExtractor={({ assetKey }) => String(assetKey)}
      renderItem={renderItem}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({ cell: { alignItems: 'center', paddingBottom: TILE_GAP } });
