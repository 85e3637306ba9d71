import { useMutation } from '@tanstack/react-query';
import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import type { RemoteApp } from '@tuckloft/core/contract/models/remote-app';
import type { RemoteAppSubmission } from '@tuckloft/core/remote-apps/remote-app-form';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { getSecretLabel } from '../remote-app-labels';
import { useRemoteAppService } from '../remote-app-queries';
import { getIdentityQuestion } from '../session/identity-question';

/** Tests a form's values without saving them, and asks the user about an unknown server identity. */
export function useConnectionTest(nodeId: string, saved?: RemoteApp) {
  const { testConnection, credentials } = useRemoteAppService();
  const dialogs = useDialogs();

  /** Rethrows `error` unless the user resolves it by trusting the server. */
  async function resolveFailure(error: unknown, { settings }: RemoteAppSubmission) {
    if (hasErrorCode(error, 'secret_required')) {
      const label = getSecretLabel(settings.type, settings.authMethod === 'privateKey');
      throw new TuckloftError(
        'secret_required',
        `Enter the ${label.toLowerCase()} to test the connection`,
      );
    }
    const question = getIdentityQuestion(error, settings);
    if (!question) throw error;
    const { title, confirmLabel, fingerprint, hasChanged } = question;
    const message = `${question.message}\n\n${fingerprint}`;
    if (!(await dialogs.confirm({ title, message, confirmLabel, isDestructive: hasChanged })))
      throw error;
    await credentials.pinFingerprint({ ...settings, nodeId }, fingerprint);
  }

  return useMutation({
    // The variables hold the secret.
    gcTime: 0,
    async mutationFn(submission: RemoteAppSubmission) {
      try {
        await testConnection(nodeId, submission, saved);
      } catch (error) {
        await resolveFailure(error, submission);
        await testConnection(nodeId, submission, saved);
      }
    },
  });
}
