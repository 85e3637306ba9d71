import { zodResolver } from '@hookform/resolvers/zod';
import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { formatError } from '../../format/format-error';
import { Button } from '../../kit/Button';
import { FormField } from '../../kit/FormField';
import { usePlatform } from '../../platform/use-platform';
import { signInRequestSchema, type SignInRequest } from './sign-in-request';

interface EmailFormProps {
  initialRequest: SignInRequest;
  onSubmit(request: SignInRequest): Promise<void>;
}

export function EmailForm({ initialRequest, onSubmit }: EmailFormProps) {
  const { canChangeServer } = usePlatform();
  const [hasServerField, setHasServerField] = useState(initialRequest.serverAddress === '');
  const [hasInviteField, setHasInviteField] = useState(initialRequest.inviteCode !== undefined);
  const { control, formState, handleSubmit, setError, watch } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { ...initialRequest, inviteCode: initialRequest.inviteCode ?? '' },
  });

  function showSubmitError(error: unknown) {
    const message = formatError(error);
    if (hasErrorCode(error, 'unknown_code', 'code_used', 'code_expired')) {
      setError('inviteCode', { message });
    } else if (canChangeServer && hasErrorCode(error, 'hub_unreachable')) {
      setHasServerField(true);
      setError('serverAddress', { message: `${message}. Check the address and your connection.` });
    } else {
      setError('email', { message });
    }
  }

  const submitForm = () =>
    void handleSubmit((request) => onSubmit(request).catch(showSubmitError))();
  const fieldProps = { control, autoCorrect: false, onSubmitEditing: submitForm };

  return (
    <>
      <FormField
        {...fieldProps}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="send"
      />
      {hasInviteField && (
        <FormField
          {...fieldProps}
          name="inviteCode"
          label="Invitation code"
          hint="The 8 letters and digits from the person who invited you."
          isCode
          autoComplete="off"
          autoCapitalize="characters"
        />
      )}
      {hasServerField && (
        <FormField
          {...fieldProps}
          name="serverAddress"
          label="Server address"
          hint="Ask whoever set up your Tuckloft."
          placeholder="cloud.example.com"
          inputMode="url"
          autoCapitalize="none"
        />
      )}
      <Button
        label="Send code"
        isDisabled={!signInRequestSchema.shape.email.safeParse(watch('email')).success}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <View>
        {!hasInviteField && (
          <Button
            variant="plain"
            size="small"
            label="I have an invitation"
            onPress={() => setHasInviteField(true)}
          />
        )}
        {canChangeServer && !hasServerField && (
          <Button
            variant="plain"
            size="small"
            label="Change server"
            onPress={() => setHasServerField(true)}
          />
        )}
      </View>
    </>
  );
}
