import { zodResolver } from '@hookform/resolvers/zod';
import type { RemoteApp } from '@tuckloft/core/contract/models/remote-app';
import { remoteSecretSchema, type RemoteSecret } from '@tuckloft/core/contract/node/remote-routes';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../kit/Button';
import { EmptyState } from '../../../kit/EmptyState';
import { FormField } from '../../../kit/FormField';
import { Notice } from '../../../kit/Notice';
import { spacing } from '../../../theme/metrics';
import { getSecretInputProps, SECRET_NOTE } from '../form/secret-input-props';
import { getSecretLabel } from '../remote-app-labels';

interface SecretPromptProps {
  remoteApp: RemoteApp;
  /** Why the server refused the saved secret. Absent when this device has none. */
  refusal?: string;
  onSubmit(secret: RemoteSecret): void;
  onEdit(): void;
}

export function SecretPrompt({ remoteApp, refusal, onSubmit, onEdit }: SecretPromptProps) {
  const { type, host, username, authMethod } = remoteApp;
  const isPrivateKey = authMethod === 'privateKey';
  const label = getSecretLabel(type, isPrivateKey);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(remoteSecretSchema),
    defaultValues: { secret: '' },
  });
  const submitForm = () => void handleSubmit((secret) => onSubmit(secret))();

  return (
    <EmptyState
      icon="key"
      title={`Enter the ${label.toLowerCase()}`}
      message={username ? `For ${username} on ${host}.` : `For ${host}.`}
    >
      <View style={styles.form}>
        {refusal ? <Notice tone="danger" message={refusal} /> : null}
        <FormField
          control={control}
          name="secret"
          label={label}
          hint={SECRET_NOTE}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          style={isPrivateKey && styles.privateKey}
          onSubmitEditing={isPrivateKey ? undefined : submitForm}
          {...getSecretInputProps(isPrivateKey)}
        />
        {isPrivateKey && (
          <FormField
            control={control}
            name="passphrase"
            label="Passphrase"
            placeholder="Optional"
            secureTextEntry
          />
        )}
        <View style={styles.buttons}>
          <Button label="Connect" onPress={submitForm} />
          <Button label="Edit details" variant="plain" onPress={onEdit} />
        </View>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  form: { alignSelf: 'stretch', gap: spacing.gutter, marginTop: spacing.gutter },
  privateKey: { height: 112, textAlignVertical: 'top' },
  buttons: { gap: spacing.xs },
});
