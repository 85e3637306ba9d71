import { createContext } from 'react';
import { useRequiredContext } from '../use-required-context';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toasts {
  /** Replaces the current toast. `action` is usually Undo. */
  showToast(message: string, action?: ToastAction): void;
  /** Shows the user-facing message of `error`. Made for `promise.catch(showError)`. */
  showError(error: unknown): void;
}

export const ToastContext = createContext<Toasts | null>(null);

export function useToast(): Toasts {
  return useRequiredContext(ToastContext, 'ToastContext');
}
