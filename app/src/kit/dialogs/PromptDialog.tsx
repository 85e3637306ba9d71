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
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { text: request.initialValue ?? '' },
  });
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
      onShow={() => setFocus('text')}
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
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Dialog>
  );
}
