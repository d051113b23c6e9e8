import type { ReactNode } from 'react';

import type { Resource } from '../api/useResource';
import { FailureState } from './FailureState';
import { LastUpdatedBanner } from './LastUpdatedBanner';
import { SkeletonRows } from './SkeletonRows';

interface ResourceContentProps<Data> {
  resource: Resource<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the data whenever there is any, and otherwise the loading, error or offline state. */
export function ResourceContent<Data>({
  resource,
  children,
}: ResourceContentProps<Data>): ReactNode {
  const { data, failure, refresh } = resource;
  if (data === undefined) {
    return failure ? <FailureState failure={failure} onRetry={refresh} /> : <SkeletonRows />;
  }
  return (
    <>
      <LastUpdatedBanner resource={resource} />
      {children(data)}
    </>
  );
}
