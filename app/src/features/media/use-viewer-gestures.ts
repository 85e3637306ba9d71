import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { constrainZoom, NO_ZOOM, scaleZoom, type Size } from './zoom-geometry';

const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
/** A release counts as if the finger had kept its velocity for this long. */
const MOMENTUM_SECONDS = 0.2;
const EDGE_OVERSCROLL_PAGES = 0.12;
/** Drags that start this close to the bottom belong to the player's seek bar. */
const PLAYER_CONTROLS_HEIGHT = 220;
const TIMING = { duration: 220 };

interface ViewerGestureOptions {
  index: number;
  itemCount: number;
  viewport: Size;
  fittedSize: Size;
  isPicture: boolean;
  onIndexChange(index: number): void;
  onTap(): void;
  onDismiss(): void;
}

/** Sideways paging, swipe down to close, and zoom by pinch or double tap, all on the UI thread. */
export function useViewerGestures(options: ViewerGestureOptions) {
  const { index, itemCount, viewport, fittedSize, isPicture, onIndexChange, onTap, onDismiss } =
    options;
  /** The fractional index of the page in the viewport. */
  const position = useSharedValue(index);
  const dismissOffset = useSharedValue(0);
  const zoom = useSharedValue(NO_ZOOM);
  const panMode = useSharedValue<'page' | 'dismiss' | 'picture'>('page');
  const touchOrigin = useSharedValue({ x: 0, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    position.set(withTiming(index, TIMING));
    zoom.set(NO_ZOOM);
  }, [index, position, zoom]);

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (isScaled, wasScaled) => {
      if (isScaled !== wasScaled) scheduleOnRN(setIsZoomed, isScaled);
    },
  );

  // In a browser a gesture captures the pointer, which disables the player's own controls.
  const canSwipe = isPicture || Platform.OS !== 'web';
  const pan = Gesture.Pan()
    .enabled(canSwipe)
    .averageTouches(true)
    .hitSlop({ bottom: isPicture ? 0 : -PLAYER_CONTROLS_HEIGHT })
    .onBegin(({ x, y }) => touchOrigin.set({ x, y }))
    .onStart(({ numberOfPointers, x, y }) => {
      // At activation the translation is reset, and the velocity can still be zero.
      const origin = touchOrigin.get();
      if (zoom.get().scale > 1 || numberOfPointers > 1) panMode.set('picture');
      else panMode.set(Math.abs(y - origin.y) > Math.abs(x - origin.x) ? 'dismiss' : 'page');
    })
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (panMode.get() === 'picture') {
        const { scale, x, y } = zoom.get();
        zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, fittedSize, viewport));
      } else if (panMode.get() === 'dismiss') {
        dismissOffset.set(Math.max(0, translationY));
      } else {
        const draggedPosition = index - translationX / viewport.width;
        position.set(
          clamp(draggedPosition, -EDGE_OVERSCROLL_PAGES, itemCount - 1 + EDGE_OVERSCROLL_PAGES),
        );
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      const momentumX = velocityX * MOMENTUM_SECONDS;
      const momentumY = velocityY * MOMENTUM_SECONDS;
      if (panMode.get() === 'picture') {
        const { scale, x, y } = zoom.get();
        const target = constrainZoom(
          { scale, x: x + momentumX, y: y + momentumY },
          fittedSize,
          viewport,
        );
        zoom.set(withTiming(target, TIMING));
      } else if (panMode.get() === 'page') {
        const step = clamp(Math.round(-(translationX + momentumX) / viewport.width), -1, 1);
        const targetIndex = clamp(index + step, 0, itemCount - 1);
        position.set(withTiming(targetIndex, TIMING));
        scheduleOnRN(onIndexChange, targetIndex);
      } else if (translationY + momentumY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        dismissOffset.set(withTiming(0, TIMING));
      }
    });

  const pinch = Gesture.Pinch()
    .enabled(isPicture)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaled = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      zoom.set(constrainZoom(scaled, fittedSize, viewport));
    });

  const doubleTap = Gesture.Tap()
    .enabled(isPicture)
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const scaled = scaleZoom(
        NO_ZOOM,
        zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE,
        { x, y },
        viewport,
      );
      zoom.set(withTiming(constrainZoom(scaled, fittedSize, viewport), TIMING));
    });

  const tap = Gesture.Tap()
    .enabled(isPicture)
    .onStart(() => scheduleOnRN(onTap));

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  return { gesture, canSwipe, position, dismissOffset, zoom, isZoomed };
}

export type ViewerGestures = ReturnType<typeof useViewerGestures>;
