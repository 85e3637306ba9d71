import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { AppState, Pressable, StyleSheet, View, type AppStateStatus } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../kit/Icon';
import { Text } from '../../kit/Text';
import { usePlatform } from '../../platform/use-platform';
import { darkColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { ColorSchemeContext } from '../../theme/use-colors';
import { useKeepAwake } from '../photos/use-keep-awake';
import type { StorageMode } from './storage-mode';
import { EnterStandbyContext, useStandby } from './use-standby';

/** Runs storage mode behind every screen, and keeps the screen on and dim while it serves. */
export function StorageModeHost({ children }: PropsWithChildren) {
  const { storageMode } = usePlatform();
  return storageMode ? <ActiveHost storageMode={storageMode}>{children}</ActiveHost> : children;
}

function ActiveHost({ storageMode, children }: PropsWithChildren<{ storageMode: StorageMode }>) {
  const isServing = useStore(storageMode.store, ({ vault }) => vault !== null);
  const { isStandby, enterStandby, recordTouch } = useStandby(storageMode, isServing);
  useKeepAwake(isServing);

  useEffect(() => {
    // `inactive` is a system dialog or the app switcher on iOS, behind which the app keeps running.
    const applyAppState = (state: AppStateStatus) =>
      void storageMode.setForeground(state !== 'background');
    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => {
      subscription.remove();
      void storageMode.setForeground(false);
    };
  }, [storageMode]);

  function observeTouch(): false {
    recordTouch();
    return false;
  }

  return (
    <View style={styles.host} onStartShouldSetResponderCapture={observeTouch}>
      <EnterStandbyContext value={enterStandby}>{children}</EnterStandbyContext>
      {isStandby && <StandbyCover onPress={recordTouch} />}
    </View>
  );
}

/** Black, so that an OLED screen draws little power. It also absorbs the touch that wakes it. */
function StandbyCover({ onPress }: { onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.cover}>
      <StatusBar hidden />
      <ColorSchemeContext value="dark">
        <Icon name="storage" size={32} color="outline" />
        <Text variant="title" color="outline" isCentered>
          Storage is on
        </Text>
        <Text variant="detail" color="outline" isCentered>
          Leave Tuckloft open. Tap to wake.
        </Text>
      </ColorSchemeContext>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.section,
    backgroundColor: darkColors.page,
  },
});
