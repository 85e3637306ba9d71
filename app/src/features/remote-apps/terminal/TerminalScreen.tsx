import { StatusBar } from 'expo-status-bar';
import type { ScreenProps } from '../../../navigation/screen-params';
import { ColorSchemeContext } from '../../../theme/use-colors';
import { CloseButton } from '../CloseButton';
import { RemoteSessionGate } from '../session/RemoteSessionGate';
import { TerminalView } from './TerminalView';

export function TerminalScreen({ route }: ScreenProps<'Terminal'>) {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <RemoteSessionGate {...route.params} leading={<CloseButton />}>
        {(session) => <TerminalView session={session} />}
      </RemoteSessionGate>
    </ColorSchemeContext>
  );
}
