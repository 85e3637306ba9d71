import { useEffect, useState, type PropsWithChildren } from 'react';
import { Animated, Modal, Platform } from 'react-native';

const FADE_DURATION_MS = 180;

interface ModalWindowProps extends PropsWithChildren {
  /** The accessible name of the dialog. */
  label: string;
  isAnimated?: boolean;
  /** Called on Escape and on Android's Back. */
  onClose(): void;
  onShow?(): void;
}

/**
 * A transparent, full-screen `Modal`. On iOS the content fades in instead of the `Modal`: during a
 * transition UIKit drops requests to present or dismiss, so a dialog that closed early would stay
 * and block the app, and the next sheet would never appear.
 */
export function ModalWindow({
  label,
  isAnimated = true,
  onClose,
  onShow,
  children,
}: ModalWindowProps) {
  const isIos = Platform.OS === 'ios';
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isAnimated && !isIos ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onShow={onShow}
    >
      {isAnimated && isIos ? <FadeIn>{children}</FadeIn> : children}
    </Modal>
  );
}

function FadeIn({ children }: PropsWithChildren) {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const options = { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true };
    Animated.timing(opacity, options).start();
  }, [opacity]);
  return <Animated.View style={{ flex: 1, opacity }}>{children}</Animated.View>;
}
