import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { explain } from '../../services/backend/request';
import { Spinner } from '../../ui/Spinner';
import { Trouble } from '../../ui/Trouble';

type Props = {
  query: UseQueryResult<unknown>;
  loading?: string;
  /** What the failure means, ahead of its cause. */
  failed?: string;
};

/** Stands in for server data that is not here: a spinner, or the error with its retry. */
export function Pending({ query, loading, failed = '' }: Props): ReactElement {
  if (!query.isError || query.isFetching) return <Spinner label={loading} />;
  return <Trouble message={`${failed} ${explain(query.error)}`.trim()} onRetry={() => void query.refetch()} />;
}
