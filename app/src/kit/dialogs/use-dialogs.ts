import { createContext } from 'react';
import type { KeyboardTypeOptions } from 'react-native';
import type * as z from 'zod';
import { useRequiredContext } from '../use-required-context';

interface DialogText {
  title: string;
  message?: string;
}

export interface ConfirmRequest extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ChoiceRequest<Value> extends DialogText {
  choices: { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel?: string;
}

export interface PromptRequest extends DialogText {
  label: string;
  confirmLabel: string;
  initialValue?: string;
  /** The part of `initialValue` that starts selected, by default all. iOS alerts ignore it. */
  initialSelection?: { start: number; end: number };
  isSecret?: boolean;
  isDestructive?: boolean;
  keyboardType?: KeyboardTypeOptions;
  /** Validates and normalizes the text. Its first issue is shown beside the field. */
  schema?: z.ZodType<string, string>;
  /** Saves the value. If it rejects, the dialog stays open with the typed text and the error. */
  onSubmit?: (value: string) => Promise<unknown>;
}

export interface Dialogs {
  confirm(request: ConfirmRequest): Promise<boolean>;
  /** Resolves to the chosen value, or to null when cancelled. */
  choose<Value>(request: ChoiceRequest<Value>): Promise<Value | null>;
  /** Resolves to the validated text, or to null when cancelled. */
  prompt(request: PromptRequest): Promise<string | null>;
  alert(request: DialogText): Promise<void>;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext, 'DialogsContext');
}
