import { formatError } from '../format/format-error';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Names what failed, such as "Members could not be loaded". */
  title: string;
  error: unknown;
  onRetry(): unknown;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="error"
      title={title}
      message={formatError(error)}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}
