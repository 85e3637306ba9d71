import type { Client } from '@tuckloft/core/client/client';
import { useRequiredContext } from '../kit/use-required-context';
import { RuntimeContext } from '../platform/app-runtime';

export function useClient(): Client {
  return useRequiredContext(RuntimeContext, 'RuntimeContext').client;
}
