import { Button } from '../Button';
import { Dialog } from './Dialog';
import type { ChoiceRequest } from './use-dialogs';

interface ChoiceDialogProps<Value> {
  request: ChoiceRequest<Value>;
  onClose(value: Value | null): void;
}

export function ChoiceDialog<Value>({ request, onClose }: ChoiceDialogProps<Value>) {
  const { title, message, choices, cancelLabel = 'Cancel' } = request;
  const cancelDialog = () => onClose(null);
  return (
    <Dialog
      title={title}
      message={message}
      onClose={cancelDialog}
      buttons={
        <>
          <Button variant="plain" size="small" label={cancelLabel} onPress={cancelDialog} />
          {choices.map((choice) => (
            <Button
              key={choice.label}
              variant={choice.isDestructive ? 'danger' : 'primary'}
              size="small"
              label={choice.label}
              onPress={() => onClose(choice.value)}
            />
          ))}
        </>
      }
    />
  );
}
