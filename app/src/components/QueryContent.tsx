import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '../kit/ErrorState';
import { LoadingState } from '../kit/LoadingState';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  errorTitle: string;
  children(data: Data): ReactNode;
}

/** Renders a query's latest data, also after a failed refetch, or else its loading or error state. */
export function QueryContent<Data>({ query, errorTitle, children }: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
