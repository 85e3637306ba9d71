import { useRequiredContext } from '../kit/use-required-context';
import type { AppPlatform } from './app-platform';
import { RuntimeContext } from './app-runtime';

export function usePlatform(): AppPlatform {
  return useRequiredContext(RuntimeContext, 'RuntimeContext').platform;
}
