import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { usePlatform } from '../../platform/use-platform';
import type { StorageMode } from './storage-mode';

const IDLE_CHECK_INTERVAL_MS = 45_000;

export const EnterStandbyContext = createContext<(() => void) | null>(null);

/** While `isServing`, lowers the brightness after a whole interval without a touch. */
export function useStandby({ dimScreen }: StorageMode, isServing: boolean) {
  const { log } = usePlatform();
  const [isIdle, setIsIdle] = useState(false);
  const wasTouched = useRef(false);
  const isStandby = isServing && isIdle;

  useEffect(() => {
    if (!isServing || isIdle) return;
    const timer = setInterval(() => {
      // Touches on the system's keyboard do not reach the app.
      setIsIdle(!wasTouched.current && !Keyboard.isVisible());
      wasTouched.current = false;
    }, IDLE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isServing, isIdle]);

  useEffect(() => {
    if (!isStandby) return;
    const logFailure = (err: unknown) => log.warn({ err }, 'failed to change the brightness');
    const dimming = dimScreen().catch(logFailure);
    // On iOS the brightness is the system's, and would stay low in other apps.
    const subscription = AppState.addEventListener('change', () => setIsIdle(false));
    return () => {
      subscription.remove();
      dimming.then((restoreBrightness) => restoreBrightness?.()).catch(logFailure);
    };
  }, [isStandby, dimScreen, log]);

  return {
    isStandby,
    enterStandby: useCallback(() => setIsIdle(true), []),
    recordTouch() {
      wasTouched.current = true;
      setIsIdle(false);
    },
  };
}
