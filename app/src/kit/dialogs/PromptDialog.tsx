import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { formatError } from '../../format/format-error';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Dialog } from './Dialog';
import { submitPrompt } from './submit-prompt';
import type { PromptRequest } from './use-dialogs';

interface PromptDialogProps {
  request: PromptRequest;
  onClose(value: string | null): void;
}

export function PromptDialog({ request, onClose }: PromptDialogProps) {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { text: request.initialValue ?? '' },
  });
  const [selection, setSelection] = useState<PromptRequest['initialSelection']>();
  // The selection is controlled for one render only, so that the user can then move the cursor.
  useEffect(() => setSelection(undefined), [selection]);

  function focusField() {
    setFocus('text');
    const text = getValues('text');
    if (text === request.initialValue)
      setSelection(request.initialSelection ?? { start: 0, end: text.length });
  }

  const cancelDialog = () => onClose(null);
  const submitForm = handleSubmit(async ({ text }) => {
    try {
      onClose(await submitPrompt(request, text));
    } catch (error) {
      setError('text', { message: formatError(error) }, { shouldFocus: true });
    }
  });

  return (
    <Dialog
      title={request.title}
      message={request.message}
      isPersistent={formState.isDirty}
      onClose={cancelDialog}
      onShow={focusField}
      buttons={
        <>
          <Button variant="plain" size="small" label="Cancel" onPress={cancelDialog} />
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            size="small"
            label={request.confirmLabel}
            isLoading={formState.isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="text"
        label={request.label}
        secureTextEntry={request.isSecret}
        autoCapitalize={request.isSecret ? 'none' : 'sentences'}
        keyboardType={request.keyboardType}
        autoCorrect={false}
        selection={selection}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Dialog>
  );
}
