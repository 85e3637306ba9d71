import { Alert, type AlertButton } from 'react-native';
import { formatError } from '../../format/format-error';
import { submitPrompt } from './submit-prompt';
import type { ChoiceRequest, PromptRequest } from './use-dialogs';

export function showSystemChoice<Value>(request: ChoiceRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const buttons = request.choices.map((choice): AlertButton => ({
      text: choice.label,
      style: choice.isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(choice.value),
    }));
    Alert.alert(request.title, request.message, [
      ...buttons,
      { text: request.cancelLabel ?? 'Cancel', style: 'cancel', onPress: () => resolve(null) },
    ]);
  });
}

/** An iOS alert closes on any button, so a refused value reopens it with the text and error. */
export async function showSystemPrompt(request: PromptRequest): Promise<string | null> {
  const text = await readPromptText(request);
  if (text === null) return null;
  try {
    return await submitPrompt(request, text);
  } catch (error) {
    return showSystemPrompt({ ...request, initialValue: text, message: formatError(error) });
  }
}

function readPromptText(request: PromptRequest): Promise<string | null> {
  return new Promise((resolve) => {
    Alert.prompt(
      request.title,
      request.message,
      [
        { text: 'Cancel', style: 'cancel', onPress: () => resolve(null) },
        {
          text: request.confirmLabel,
          isPreferred: true,
          onPress: (text?: string) => resolve(text ?? ''),
        },
      ],
      request.isSecret ? 'secure-text' : 'plain-text',
      request.initialValue,
      request.keyboardType,
    );
  });
}
