import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PictureLayer, PicturePage } from './PicturePage';
import { PlayerPage } from './PlayerPage';
import { usePreview } from './use-preview';
import type { ViewerGestures } from './use-viewer-gestures';
import type { ViewerItem } from './viewer-item';
import { NO_ZOOM, type Size } from './zoom-geometry';

const PAGE_GAP = 24;

interface ViewerPageProps extends Omit<ViewerGestures, 'gesture' | 'canSwipe'> {
  item: ViewerItem;
  pageIndex: number;
  isCurrent: boolean;
  viewport: Size;
}

export function ViewerPage(props: ViewerPageProps) {
  const { item, pageIndex, isCurrent, viewport, position, dismissOffset, zoom, isZoomed } = props;
  const [attemptCount, setAttemptCount] = useState(0);
  const retryLoading = () => setAttemptCount(attemptCount + 1);
  const pageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    return {
      transform: [
        { translateX: (pageIndex - position.get()) * (viewport.width + PAGE_GAP) + x },
        { translateY: dismissOffset.get() + y },
        { scale: scale * (1 - dismissOffset.get() / (3 * viewport.height)) },
      ],
    };
  });

  function renderContent() {
    if (item.category === 'image') {
      return (
        <PicturePage
          key={attemptCount}
          item={item}
          isCurrent={isCurrent}
          isZoomed={isZoomed}
          onRetry={retryLoading}
        />
      );
    }
    return isCurrent ? (
      <PlayerPage key={attemptCount} item={item} onRetry={retryLoading} />
    ) : (
      <Poster item={item} />
    );
  }

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, pageStyle]}>
      {renderContent()}
    </Animated.View>
  );
}

/** Stands for a neighbouring video, which gets a player only once it is the current page. */
function Poster({ item }: { item: ViewerItem }) {
  const { uri } = usePreview(item.file, 'thumbnail');
  return <PictureLayer uri={uri} />;
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
