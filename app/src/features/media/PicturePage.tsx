import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spinner } from '../../kit/Spinner';
import { PageMessage } from './PageMessage';
import { useItemUrl } from './use-item-url';
import { usePreview } from './use-preview';
import type { ViewerItem } from './viewer-item';

/** Zooming into a larger original, such as a RAW file, keeps the preview. */
const MAX_ZOOM_ORIGINAL_BYTES = 30_000_000;
/** Android crashes when it draws a bitmap of more than 100 MB. */
const MAX_ZOOM_ORIGINAL_PIXELS = 25_000_000;

interface PicturePageProps {
  item: ViewerItem;
  isCurrent: boolean;
  isZoomed: boolean;
  onRetry(): void;
}

/** Stacks the thumbnail, the screen-sized preview and the original, each as soon as it is there. */
export function PicturePage({ item, isCurrent, isZoomed, onRetry }: PicturePageProps) {
  const thumbnail = usePreview(item.file, 'thumbnail');
  const preview = usePreview(item.file, 'screen');
  const [originalState, setOriginalState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const hasNoPreview = !item.file || hasErrorCode(preview.error, 'unsupported');
  const benefitsFromOriginal = isZoomed || item.file?.mimeType === 'image/gif';
  const showsOriginal = hasNoPreview || (isCurrent && benefitsFromOriginal && fitsAtFullSize(item));
  const isBlank = !thumbnail.uri && !preview.uri && originalState !== 'loaded';
  const hasFailed = hasNoPreview ? originalState === 'failed' : preview.error !== null;

  if (isBlank && hasFailed) return <PageMessage item={item} onRetry={onRetry} />;
  return (
    <>
      {isBlank && <Spinner size="large" color="muted" />}
      <PictureLayer uri={thumbnail.uri} />
      <PictureLayer uri={preview.uri} accessibilityLabel={item.name} />
      {showsOriginal && (
        <OriginalLayer
          item={item}
          accessibilityLabel={hasNoPreview ? item.name : ''}
          onLoad={() => setOriginalState('loaded')}
          onError={() => setOriginalState('failed')}
        />
      )}
    </>
  );
}

function fitsAtFullSize({ sizeBytes, file }: ViewerItem): boolean {
  if (!file?.width || !file.height) return false;
  return (
    sizeBytes <= MAX_ZOOM_ORIGINAL_BYTES && file.width * file.height <= MAX_ZOOM_ORIGINAL_PIXELS
  );
}

function OriginalLayer({ item, ...imageProps }: ImageProps & { item: ViewerItem }) {
  return (
    <PictureLayer
      uri={useItemUrl(item).url}
      allowDownscaling={!fitsAtFullSize(item)}
      {...imageProps}
    />
  );
}

export function PictureLayer({ uri, ...imageProps }: ImageProps & { uri: string | null }) {
  if (!uri) return null;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
