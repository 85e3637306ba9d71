import type { Logger } from '@tuckloft/core/ports/logger';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from 'zustand';
import { formatError } from '../../format/format-error';
import { ToastOutlet, ToastStoreContext, type ToastState } from './ToastOutlet';
import { ToastContext, type Toasts } from './use-toast';

const MESSAGE_DURATION_MS = 5_000;
const ACTION_DURATION_MS = 10_000;

interface ToastProviderProps {
  logger: Logger;
  children: ReactNode;
}

export function ToastProvider({ logger, children }: ToastProviderProps) {
  const [store] = useState(() =>
    createStore<ToastState>(() => ({ content: null, height: 0, outletIds: [] })),
  );
  const content = useStore(store, (state) => state.content);
  const toasts = useMemo<Toasts>(
    () => ({
      showToast: (message, action) => store.setState({ content: { message, action } }),
      showError(error) {
        logger.warn({ err: error }, 'user action failed');
        store.setState({ content: { message: formatError(error) } });
      },
    }),
    [store, logger],
  );

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const durationMs = content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => store.setState({ content: null }), durationMs);
    return () => clearTimeout(timer);
  }, [store, content]);

  return (
    <ToastStoreContext value={store}>
      <ToastContext value={toasts}>{children}</ToastContext>
      <ToastOutlet />
    </ToastStoreContext>
  );
}
