import type { RemoteSession } from '@tuckloft/core/remote-apps/remote-app-service';
import { getStartPath } from '@tuckloft/core/remote-apps/remote-origin';
import { createWebTunnel } from '@tuckloft/core/remote-apps/web-tunnel';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../kit/IconButton';
import { LoadingState } from '../../../kit/LoadingState';
import { Screen } from '../../../kit/Screen';
import { usePlatform } from '../../../platform/use-platform';
import { useColors } from '../../../theme/use-colors';
import { CloseButton } from '../CloseButton';
import type { WebAppFrameHandle } from '../remote-apps-platform';
import { SessionFailure } from '../session/SessionFailure';

interface WebAppViewProps {
  session: RemoteSession;
  appOrigin: string | null;
}

export function WebAppView({ session, appOrigin }: WebAppViewProps) {
  const { remoteApp } = session;
  const { WebAppFrame } = usePlatform().remoteApps;
  const colors = useColors();
  const frameRef = useRef<WebAppFrameHandle>(null);
  const [loadedPage, setLoadedPage] = useState<{ canGoBack: boolean } | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const handleError = useCallback((error: unknown) => {
    setFailure({ error });
    setLoadedPage(null);
  }, []);
  const tunnel = useMemo(() => createWebTunnel(session, handleError), [session, handleError]);

  if (failure) {
    return (
      <Screen layout="scroll" title={remoteApp.name} leading={<CloseButton />}>
        <SessionFailure
          remoteApp={remoteApp}
          error={failure.error}
          onRetry={() => setFailure(null)}
        />
      </Screen>
    );
  }

  const actions = (
    <>
      <IconButton
        icon="back"
        label="Previous page"
        isDisabled={!loadedPage?.canGoBack}
        onPress={() => frameRef.current?.goBack()}
      />
      <IconButton icon="refresh" label="Reload" onPress={() => frameRef.current?.reload()} />
    </>
  );
  return (
    <Screen title={remoteApp.name} leading={<CloseButton />} actions={actions}>
      <View style={[styles.page, { borderColor: colors.hairline }]}>
        <WebAppFrame
          ref={frameRef}
          title={remoteApp.name}
          tunnel={tunnel}
          startPath={getStartPath(remoteApp)}
          appOrigin={appOrigin}
          onNavigate={setLoadedPage}
          onError={handleError}
        />
        {!loadedPage && (
          <View style={[StyleSheet.absoluteFill, styles.spinner]}>
            <LoadingState />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
  // A page with a live camera stream never finishes loading, and must stay usable.
  spinner: { pointerEvents: 'none' },
});
