import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { RemoteApp } from '@tuckloft/core/contract/models/remote-app';
import { formatError } from '../../../format/format-error';
import { Button } from '../../../kit/Button';
import { EmptyState } from '../../../kit/EmptyState';
import { useToast } from '../../../kit/toast/use-toast';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { useRemoteAppService } from '../remote-app-queries';
import { getIdentityQuestion } from './identity-question';
import { IdentityPrompt } from './IdentityPrompt';
import { SecretPrompt } from './SecretPrompt';

interface SessionFailureProps {
  remoteApp: RemoteApp;
  error: unknown;
  onRetry(): unknown;
}

/** Asks for whatever would make the connection succeed: a secret, trust, or another attempt. */
export function SessionFailure({ remoteApp, error, onRetry }: SessionFailureProps) {
  const { credentials } = useRemoteAppService();
  const { openScreen } = useAppNavigation();
  const { showError } = useToast();
  const retryAfter = (saving: Promise<void>) => void saving.then(() => onRetry(), showError);
  const openForm = () =>
    openScreen('EditRemoteApp', { nodeId: remoteApp.nodeId, remoteAppId: remoteApp.id });

  const question = getIdentityQuestion(error, remoteApp);
  if (question) {
    return (
      <IdentityPrompt
        question={question}
        onConfirm={() => retryAfter(credentials.pinFingerprint(remoteApp, question.fingerprint))}
      />
    );
  }
  if (
    remoteApp.authMethod !== 'none' &&
    hasErrorCode(error, 'secret_required', 'remote_auth_failed')
  ) {
    return (
      <SecretPrompt
        remoteApp={remoteApp}
        refusal={hasErrorCode(error, 'remote_auth_failed') ? formatError(error) : undefined}
        onSubmit={(secret) => retryAfter(credentials.saveSecret(remoteApp, secret))}
        onEdit={openForm}
      />
    );
  }
  return (
    <EmptyState
      icon="error"
      title="Could not connect"
      message={formatError(error)}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    >
      <Button label="Edit details" variant="plain" onPress={openForm} />
    </EmptyState>
  );
}
