import { zodResolver } from '@hookform/resolvers/zod';
import { shortCodeSchema } from '@tuckloft/core/contract/models/fields';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { formatError } from '../format/format-error';
import { Button } from '../kit/Button';
import { FormField } from '../kit/FormField';

const formSchema = z.object({ code: shortCodeSchema });

interface ShortCodeFormProps {
  label: string;
  submitLabel: string;
  initialCode?: string;
  /** If it rejects, the error is shown under the field. */
  onSubmit(code: string): Promise<void>;
}

/** The field and button for an 8-character pairing or invitation code. */
export function ShortCodeForm({
  label,
  submitLabel,
  initialCode = '',
  onSubmit,
}: ShortCodeFormProps) {
  const { control, formState, handleSubmit, setError, watch } = useForm({
    resolver: zodResolver(formSchema),
    values: { code: initialCode },
  });
  const submitForm = handleSubmit(({ code }) =>
    onSubmit(code).catch((error: unknown) => setError('code', { message: formatError(error) })),
  );

  return (
    <>
      <FormField
        control={control}
        name="code"
        label={label}
        hint="8 letters and digits"
        isCode
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={submitLabel}
        isDisabled={!formSchema.safeParse(watch()).success}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}
