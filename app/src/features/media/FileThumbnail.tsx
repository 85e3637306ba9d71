import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePreview } from './use-preview';

interface FileThumbnailProps {
  file: FileEntry;
  /** Shown, centred, when the file has no thumbnail or it cannot be fetched. */
  fallback: ReactNode;
  /** Shown while the thumbnail loads. Defaults to `fallback`. */
  placeholder?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent with the cached thumbnail of a picture or video. */
export function FileThumbnail({
  file,
  fallback,
  placeholder = fallback,
  style,
}: FileThumbnailProps) {
  const { uri, error } = usePreview(file, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          // Lists mount only the thumbnails near the screen, so the browser need not defer them.
          loading="eager"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      ) : error ? (
        fallback
      ) : (
        placeholder
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
