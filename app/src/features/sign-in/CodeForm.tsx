import { zodResolver } from '@hookform/resolvers/zod';
import { signInCodeSchema } from '@tuckloft/core/contract/models/fields';
import { useTransition } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { formatError } from '../../format/format-error';
import { Button } from '../../kit/Button';
import { FormField } from '../../kit/FormField';
import { useToast } from '../../kit/toast/use-toast';

const formSchema = z.object({ code: signInCodeSchema });

interface CodeFormProps {
  onSubmit(code: string): Promise<unknown>;
  onResend(): Promise<void>;
}

export function CodeForm({ onSubmit, onResend }: CodeFormProps) {
  const { showToast } = useToast();
  const [isResending, startResending] = useTransition();
  const { control, formState, handleSubmit, reset, setError, watch } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  const showCodeError = (error: unknown) => setError('code', { message: formatError(error) });
  const submitForm = handleSubmit(({ code }) => onSubmit(code).catch(showCodeError));

  async function resendCode() {
    await onResend();
    reset();
    showToast('A new code is on its way');
  }

  return (
    <>
      <FormField
        control={control}
        name="code"
        label="6-digit code"
        isCode
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Sign in"
        isDisabled={!formSchema.safeParse(watch()).success}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      <Button
        variant="plain"
        size="small"
        label="Send a new code"
        isLoading={isResending}
        onPress={() => startResending(() => resendCode().catch(showCodeError))}
      />
    </>
  );
}
