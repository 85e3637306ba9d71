import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePlatform } from '../../platform/use-platform';
import { darkColors } from '../../theme/colors';
import { useLayout } from '../../theme/use-layout';
import { MediaDetailsSheet } from './MediaDetailsSheet';
import { useViewerGestures } from './use-viewer-gestures';
import type { ViewerAction, ViewerItem } from './viewer-item';
import { ViewerControls } from './ViewerControls';
import { ViewerPage } from './ViewerPage';
import { getFittedSize } from './zoom-geometry';

const FADE_DISTANCE = 400;
const PAGING_ACTIONS = [
  { name: 'next', label: 'Next' },
  { name: 'previous', label: 'Previous' },
];

export interface ViewerProps {
  itemCount: number;
  index: number;
  /** Returns undefined for an item that is still loading. */
  getItem(index: number): ViewerItem | undefined;
  getActions?(item: ViewerItem): ViewerAction[];
  /** Shown above the actions, such as the progress of one. */
  notice?: ReactNode;
  onIndexChange(index: number): void;
  onClose(): void;
}

/** The pages and controls inside a `ViewerModal`. Both neighbours of the current page are preloaded. */
export function Viewer({
  itemCount,
  index,
  getItem,
  getActions,
  notice,
  onIndexChange,
  onClose,
}: ViewerProps) {
  const { width, height } = useWindowDimensions();
  const viewport = { width, height };
  const { subscribeToKeys } = usePlatform().photos;
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const item = getItem(index);
  const isPicture = !item || item.category === 'image';
  const showPrevious = index > 0 ? () => onIndexChange(index - 1) : null;
  const showNext = index < itemCount - 1 ? () => onIndexChange(index + 1) : null;

  const { gesture, canSwipe, ...motion } = useViewerGestures({
    index,
    itemCount,
    viewport,
    fittedSize: getFittedSize(item?.file, viewport),
    isPicture,
    onIndexChange,
    onTap: () => setAreControlsHidden((isHidden) => !isHidden),
    onDismiss: onClose,
  });
  const hasArrows = useLayout().hasTwoColumns || !canSwipe;
  const { dismissOffset } = motion;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - dismissOffset.get() / FADE_DISTANCE),
  }));

  const handleKey = useEffectEvent((key: string) => {
    if (key === 'ArrowLeft') showPrevious?.();
    if (key === 'ArrowRight') showNext?.();
  });
  useEffect(() => subscribeToKeys?.((key) => handleKey(key)), [subscribeToKeys]);

  function renderPage(pageIndex: number) {
    const pageItem = pageIndex >= 0 && pageIndex < itemCount ? getItem(pageIndex) : undefined;
    if (!pageItem) return null;
    return (
      <ViewerPage
        key={pageItem.id}
        item={pageItem}
        pageIndex={pageIndex}
        isCurrent={pageIndex === index}
        viewport={viewport}
        {...motion}
      />
    );
  }

  return (
    <>
      <Animated.View style={[styles.backdrop, fadeStyle]} />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          accessible={isPicture}
          accessibilityActions={PAGING_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'next' ? showNext?.() : showPrevious?.()
          }
          style={styles.pages}
        >
          {[index - 1, index, index + 1].map(renderPage)}
        </View>
      </GestureDetector>
      {!(areControlsHidden && isPicture) && (
        <View style={styles.controls}>
          <ViewerControls
            item={item}
            actions={(item && getActions?.(item)) ?? []}
            notice={notice}
            onClose={onClose}
            onShowDetails={() => setAreDetailsOpen(true)}
            onPrevious={hasArrows ? showPrevious : null}
            onNext={hasArrows ? showNext : null}
          />
        </View>
      )}
      {areDetailsOpen && item && (
        <MediaDetailsSheet item={item} onClose={() => setAreDetailsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: darkColors.page },
  pages: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
