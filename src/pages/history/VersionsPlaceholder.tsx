import type { ReactElement } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import type { VersionsResult } from './useVersions';

interface VersionsPlaceholderProps {
  result: VersionsResult;
  errorTitle: string;
}

/** Shown until the server has answered. */
export function VersionsPlaceholder({
  result,
  errorTitle,
}: VersionsPlaceholderProps): ReactElement {
  const { error, isFetching, refetch } = result;
  if (!error) return <Skeleton heights={[132, 132, 96]} />;
  return <ErrorState title={errorTitle} error={error} onRetry={refetch} isRetrying={isFetching} />;
}
