import { parseInput } from '@tuckloft/core/contract/errors';
import type { PromptRequest } from './use-dialogs';

/** Validates and saves `text`, and returns its normalized form. */
export async function submitPrompt(request: PromptRequest, text: string): Promise<string> {
  const value = request.schema ? parseInput(request.schema, text) : text;
  await request.onSubmit?.(value);
  return value;
}
