import type { RemoteSession } from '@tuckloft/core/remote-apps/remote-app-service';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { formatError } from '../../../format/format-error';
import { IconButton } from '../../../kit/IconButton';
import { Notice } from '../../../kit/Notice';
import { Screen } from '../../../kit/Screen';
import { useToast } from '../../../kit/toast/use-toast';
import { usePlatform } from '../../../platform/use-platform';
import { CloseButton } from '../CloseButton';
import type { TerminalFrameHandle } from '../remote-apps-platform';
import { CopyTextSheet } from './CopyTextSheet';
import { KeyStrip } from './KeyStrip';
import { createTerminalController, type TerminalState } from './terminal-controller';
import type { TerminalCommand, TerminalEvent } from './terminal-protocol';

export function TerminalView({ session }: { session: RemoteSession }) {
  const { TerminalFrame } = usePlatform().remoteApps;
  const { showToast, showError } = useToast();
  const insets = useSafeAreaInsets();
  const frameRef = useRef<TerminalFrameHandle>(null);
  const sendCommand = useCallback(
    (command: TerminalCommand) => frameRef.current?.postMessage(JSON.stringify(command)),
    [],
  );
  const [controller] = useState(() => createTerminalController({ session, sendCommand }));
  const state = useStore(controller.store);
  const [selectableText, setSelectableText] = useState<string | null>(null);
  const isOpen = state.status === 'open';
  useEffect(() => controller.disconnect, [controller]);

  function copyText(text: string) {
    setSelectableText(null);
    setStringAsync(text).then(() => showToast('Copied'), showError);
  }

  function pasteText() {
    getStringAsync().then((text) => sendCommand({ type: 'paste', text }), showError);
  }

  function handleMessage(message: string) {
    const event = JSON.parse(message) as TerminalEvent;
    if (event.type !== 'text') controller.handleEvent(event);
    else if (event.selectedText) copyText(event.selectedText);
    else setSelectableText(event.visibleText);
  }

  const actions = (
    <>
      <IconButton icon="copy" label="Copy" onPress={() => sendCommand({ type: 'readText' })} />
      <IconButton icon="paste" label="Paste" isDisabled={!isOpen} onPress={pasteText} />
    </>
  );
  return (
    // The keyboard covers the bottom inset, which `Screen` also pads.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Screen
        title={session.remoteApp.name}
        leading={<CloseButton />}
        actions={actions}
        footer={!isOpen && <TerminalNotice state={state} onReconnect={controller.reconnect} />}
      >
        <TerminalFrame ref={frameRef} onMessage={handleMessage} />
        {isOpen && (
          <KeyStrip
            modifiers={state.modifiers}
            onPressKey={(key) => sendCommand({ type: 'pressKey', key })}
            onToggleModifier={controller.toggleModifier}
          />
        )}
      </Screen>
      {selectableText !== null && (
        <CopyTextSheet
          text={selectableText}
          onCopyAll={() => copyText(selectableText)}
          onClose={() => setSelectableText(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

function TerminalNotice({ state, onReconnect }: { state: TerminalState; onReconnect(): void }) {
  const action = { label: 'Reconnect', onPress: onReconnect };
  if (state.status === 'ended') return <Notice message="The session has ended" action={action} />;
  if (state.status === 'failed')
    return <Notice tone="danger" message={formatError(state.error)} action={action} />;
  return <Notice icon="terminal" message="Starting the terminal…" />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
